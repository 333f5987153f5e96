import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import Button from '../../../components/buttons/Button';
import ProgressBar from '../../../components/feedback/ProgressBar';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {spacing} from '../../../theme';
import {HOUR_MS, MINUTE_MS} from '../../../utils/dates';
import {describeCheckIns} from '../common/eventFigures';

const CHECKIN_LEAD_TIME_MS = 3 * HOUR_MS;

/**
 * A card with a Scan button for each of `events` that is in progress or about to start.
 *
 * @param {{events: import('../../../services/api/generated/schema').EventSales[]}} props
 */
export default function CheckinCards({events}) {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const currentEvents = events.filter(
    event =>
      Date.parse(event.startsAt) - CHECKIN_LEAD_TIME_MS <= now && now < Date.parse(event.endsAt),
  );

  return currentEvents.map(event => (
    <Card key={event.id}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="label">{event.title}</Text>
          <Text variant="caption" color="textSecondary">
            {describeCheckIns(event).label}
          </Text>
        </View>
        <Button
          label="Scan"
          icon={ViewfinderCircleIcon}
          size="compact"
          onPress={() => navigation.navigate('CheckinScanner', {eventId: event.id})}
        />
      </View>
      <ProgressBar {...describeCheckIns(event)} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, minWidth: '50%'},
});
