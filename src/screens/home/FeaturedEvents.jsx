import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';

import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {isFuture, SECOND_MS} from '../../utils/dates';
import NextEventCard from './NextEventCard';
import RecentEventCard from './RecentEventCard';
import UnpaidOrderCard from './UnpaidOrderCard';
import WaitlistOfferCard from './WaitlistOfferCard';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

/** The user's own events. `myTickets` is undefined while it loads. */
export default function FeaturedEvents({nextEvent, recentEvent, myTickets, onBrowse}) {
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const {unpaidRegistrations = [], waitlistEntries = []} = myTickets ?? {};
  const orders = unpaidRegistrations.filter(
    order => order.isPaymentPending || isFuture(order.holdExpiresAt, now),
  );
  const offers = waitlistEntries.filter(entry => isFuture(entry.offerExpiresAt, now));

  if (!nextEvent && !recentEvent && orders.length + offers.length === 0) {
    return (
      <Card isPadded={false}>
        <EmptyState
          icon={CalendarDaysIcon}
          title="No events yet — browse upcoming events."
          action={{label: 'Browse events', onPress: onBrowse}}
        />
      </Card>
    );
  }
  return (
    <>
      {nextEvent && <NextEventCard event={nextEvent} now={now} />}
      {orders.map(order => (
        <UnpaidOrderCard key={order.id} order={order} />
      ))}
      {offers.map(entry => (
        <WaitlistOfferCard key={entry.ticketTypeId} entry={entry} />
      ))}
      {recentEvent && <RecentEventCard event={recentEvent} />}
    </>
  );
}
