import {useIsFocused} from '@react-navigation/native';

import {useGetEventTicketsQuery, useGetMyTicketsQuery} from '../../../services/api';
import {SECOND_MS} from '../../../utils/dates';

const POLLING_INTERVAL_MS = 5 * SECOND_MS;

/** Returns a query result for one event. It needs no request if My tickets has the event. */
export function useEventTickets(eventId) {
  const myTicketsQuery = useGetMyTicketsQuery();
  const cachedTickets = myTicketsQuery.data?.events.find(({event}) => event.id === eventId);
  const eventTicketsQuery = useGetEventTicketsQuery(
    {eventId},
    {skip: myTicketsQuery.isLoading || Boolean(cachedTickets), refetchOnMountOrArgChange: true},
  );

  // No socket frame reports a check-in, so the visible ticket is polled until it has one.
  const isFocused = useIsFocused();
  const isAwaitingCheckin = cachedTickets?.tickets.some(ticket => !ticket.checkedInAt);
  useGetMyTicketsQuery(undefined, {
    skip: !isFocused || !isAwaitingCheckin,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return cachedTickets ? {...myTicketsQuery, currentData: cachedTickets} : eventTicketsQuery;
}
