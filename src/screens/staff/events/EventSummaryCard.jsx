import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import EventCover from '../../../components/graphics/EventCover';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatDateRange} from '../../../utils/dates';
import {formatZonedTime} from '../../../utils/events';
import {joinWithDot} from '../../../utils/text';
import EventStatusChip from './EventStatusChip';

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function EventSummaryCard({event}) {
  const navigation = useNavigation();
  const {id: eventId, startsAt, endsAt, timezone} = event;

  return (
    <Card isPadded={false}>
      <EventCover event={event} style={styles.cover}>
        <EventStatusChip event={event} />
      </EventCover>
      <View style={styles.body}>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <Text color="textSecondary">
          {joinWithDot(
            formatDateRange(startsAt, endsAt, timezone),
            formatZonedTime(startsAt, timezone),
          )}
          {'\n'}
          {event.venueName}
        </Text>
        <ButtonRow style={styles.buttons}>
          {!event.cancelledAt && (
            <Button
              label="Edit details"
              icon={PencilSquareIcon}
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate('StaffEventForm', {eventId})}
            />
          )}
          <Button
            label="Preview"
            icon={EyeIcon}
            variant="secondary"
            size="compact"
            onPress={() => navigation.navigate('EventDetail', {eventId})}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {height: 112, padding: spacing.md},
  body: {gap: spacing.xs, padding: spacing.lg},
  buttons: {marginTop: spacing.sm},
});
