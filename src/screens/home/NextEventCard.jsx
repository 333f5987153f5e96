import {useNavigation} from '@react-navigation/native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Chip from '../../components/chips/Chip';
import {useGetAgendaQuery, useGetEventQuery} from '../../services/api';
import {countDaysBetween, getDayKey} from '../../utils/dates';
import {formatZonedTime, getPhase} from '../../utils/events';
import {joinWithDot} from '../../utils/text';
import FeaturedEventCard from './FeaturedEventCard';
import NextSessionRow from './NextSessionRow';

const ACTIONS = [
  {label: 'Show ticket', icon: TicketIcon, routeName: 'Ticket', variant: 'primary'},
  {label: 'My agenda', icon: StarIcon, routeName: 'MyAgenda'},
];
const EVENT_DAY_ACTIONS = [
  ...ACTIONS,
  {label: 'Event room', icon: ChatBubbleLeftRightIcon, routeName: 'Conversation'},
  {label: 'Scan a card', icon: ViewfinderCircleIcon, routeName: 'ScanCard'},
];

function getStatusChip(phase, remainingDayCount) {
  if (phase === 'inProgress') {
    return {label: 'On now', tone: 'success', icon: SignalIcon};
  }
  // A cached response can outlast its event.
  if (phase === 'ended') {
    return {label: 'Ended'};
  }
  const label = ['Today', 'Tomorrow'][remainingDayCount] ?? `In ${remainingDayCount} days`;
  return {label, tone: 'success'};
}

/** @param {{event: import('../../services/api/generated/schema').EventSummary}} props */
export default function NextEventCard({event, now}) {
  const {id: eventId, startsAt, timezone, venueName} = event;
  const navigation = useNavigation();

  // Fills the offline cache for the screens that this card opens.
  useGetEventQuery({eventId}, {refetchOnFocus: false});
  useGetAgendaQuery({eventId}, {refetchOnFocus: false});

  const phase = getPhase(event, now);
  const remainingDayCount = countDaysBetween(
    getDayKey(now, timezone),
    getDayKey(startsAt, timezone),
  );
  const isEventDay = remainingDayCount <= 0;
  const actions = isEventDay ? EVENT_DAY_ACTIONS : ACTIONS;

  return (
    <FeaturedEventCard
      event={event}
      overline={phase === 'upcoming' ? 'Your next event' : 'Your event'}
      chip={<Chip {...getStatusChip(phase, remainingDayCount)} />}
      subtitle={joinWithDot(
        phase === 'upcoming' && formatZonedTime(startsAt, timezone),
        venueName,
      )}>
      <ButtonRow>
        {actions.map(({routeName, ...buttonProps}) => (
          <Button
            key={routeName}
            size="compact"
            variant="secondary"
            onPress={() => navigation.navigate(routeName, {eventId})}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
      {isEventDay && <NextSessionRow event={event} now={now} />}
    </FeaturedEventCard>
  );
}
