import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import Touchable from '../../../components/buttons/Touchable';
import Chip from '../../../components/chips/Chip';
import ProgressBar from '../../../components/feedback/ProgressBar';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {useGetEventQuery} from '../../../services/api';
import {sizes} from '../../../theme';
import {formatDuration, MINUTE_MS} from '../../../utils/dates';
import {formatRoomAndSpeakers} from './sessionText';

export default function CurrentSessionCard({session, now}) {
  const navigation = useNavigation();
  const {id: sessionId, eventId, presentations} = session;
  const isRegistered = useGetEventQuery({eventId}).data?.viewerState === 'registered';

  const startTime = Date.parse(session.startsAt);
  const endTime = Date.parse(session.endsAt);
  const openSession = () => navigation.navigate('SessionDetail', {eventId, sessionId});
  const openSlides = () =>
    navigation.navigate('PresentationViewer', {eventId, presentationId: presentations[0].id});
  const secondaryAction =
    presentations.length === 1
      ? {label: 'Slides', onPress: openSlides}
      : {label: 'Details', onPress: openSession};

  return (
    <Card>
      <View style={styles.status}>
        <Chip icon={SignalIcon} label="Now" tone="success" />
        <Text variant="caption" color="textSecondary">
          {formatDuration(now, Math.max(endTime, now + MINUTE_MS))} left
        </Text>
      </View>
      <Touchable onPress={openSession} style={styles.summary}>
        <Text variant="heading">{session.title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatRoomAndSpeakers(session)}
        </Text>
      </Touchable>
      <ProgressBar label="Time elapsed" progress={(now - startTime) / (endTime - startTime)} />
      <ButtonRow>
        {isRegistered && (
          <Button
            size="compact"
            label="Event room"
            onPress={() => navigation.navigate('Conversation', {eventId})}
          />
        )}
        <Button size="compact" variant="secondary" {...secondaryAction} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  summary: {minHeight: sizes.touchTarget},
});
