import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import DateBadge from '../../../components/chips/DateBadge';
import EventCover from '../../../components/graphics/EventCover';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatOffers, formatZonedTime, getPhase, summarizeOffers} from '../../../utils/events';
import {joinWithDot} from '../../../utils/text';
import {VIEWER_STATES} from '../viewerStates';

const LOW_AVAILABILITY_COUNT = 10;

function getTimeChip({startsAt, timezone}, phase) {
  if (phase === 'inProgress') {
    return {icon: SignalIcon, label: 'On now', tone: 'success'};
  }
  return {icon: ClockIcon, label: formatZonedTime(startsAt, timezone)};
}

function getStatusChip({viewerState, offers}) {
  if (viewerState) {
    return VIEWER_STATES[viewerState].chip;
  }
  const label = formatOffers(offers);
  const summary = summarizeOffers(offers);
  if (!summary) {
    return label && {label, tone: 'danger'};
  }
  return summary.remainingCount > LOW_AVAILABILITY_COUNT
    ? {label}
    : {label: joinWithDot(label, `${summary.remainingCount} left`), tone: 'warning'};
}

/** @param {{event: import('../../../services/api/generated/schema').EventListItem}} props */
export default function EventCard({event}) {
  const navigation = useNavigation();
  const statusChip = getStatusChip(event);

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <EventCover event={event} style={styles.cover}>
        <DateBadge instant={event.startsAt} timeZone={event.timezone} background="surface" />
        <View style={styles.coverChips}>
          {event.isRecommended && <Chip icon={SparklesIcon} label="Recommended" tone="accent" />}
          {statusChip && <Chip {...statusChip} style={styles.status} />}
        </View>
      </EventCover>
      <View style={styles.body}>
        <Text variant="heading" numberOfLines={3}>
          {event.title}
        </Text>
        <ChipRow>
          <Chip {...getTimeChip(event, getPhase(event, Date.now()))} />
          <Chip icon={MapPinIcon} label={event.venueName} />
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 128,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
  },
  coverChips: {flex: 1, alignSelf: 'stretch', alignItems: 'flex-end'},
  status: {marginTop: 'auto'},
  body: {gap: 10, padding: spacing.lg},
});
