import {useNavigation} from '@react-navigation/native';
import QueueListIcon from 'react-native-heroicons/outline/QueueListIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import Chip from '../../../components/chips/Chip';
import Section from '../../../components/layout/Section';
import EventRow from '../../../components/lists/EventRow';
import RowGroup from '../../../components/lists/RowGroup';
import HoldCountdown from '../../../components/payment/HoldCountdown';
import {formatCount} from '../../../utils/text';

/** @param {{myTickets: import('../../../services/api/generated/schema').MyTickets}} props */
export default function UpcomingTickets({myTickets, emptyState}) {
  const {events, unpaidRegistrations, waitlistEntries} = myTickets;

  if (events.length + unpaidRegistrations.length + waitlistEntries.length === 0) {
    return emptyState;
  }
  return (
    <>
      <EventSection
        title="Awaiting payment"
        items={unpaidRegistrations}
        routeName="Registration"
        renderChip={registration => <HoldCountdown registration={registration} />}
      />
      <EventSection
        title="Registered"
        items={events}
        routeName="Ticket"
        renderChip={({tickets}) => (
          <Chip label={formatCount(tickets.length, 'ticket')} icon={TicketIcon} tone="success" />
        )}
      />
      <EventSection
        title="Waitlist"
        items={waitlistEntries}
        routeName="Registration"
        renderChip={entry =>
          entry.offerExpiresAt ? (
            <Chip label="Claim your seat" icon={SparklesIcon} tone="accent" />
          ) : (
            <Chip label={`No. ${entry.position} in line`} icon={QueueListIcon} />
          )
        }
      />
    </>
  );
}

function EventSection({title, items, routeName, renderChip}) {
  const navigation = useNavigation();

  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {items.map(item => (
          <EventRow
            key={item.ticketTypeId ?? item.event.id}
            event={item.event}
            onPress={() =>
              navigation.navigate(routeName, {
                eventId: item.event.id,
                ticketTypeId: item.ticketTypeId,
              })
            }>
            {renderChip(item)}
          </EventRow>
        ))}
      </RowGroup>
    </Section>
  );
}
