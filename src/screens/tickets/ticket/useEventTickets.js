import {useGetEventTicketsQuery, useGetMyTicketsQuery} from '../../../services/api';

/** Returns a query result for one event. It needs no request if My tickets has the event. */
export function useEventTickets(eventId) {
  const myTicketsQuery = useGetMyTicketsQuery();
  const cachedTickets = myTicketsQuery.data?.events.find(({event}) => event.id === eventId);
  const eventTicketsQuery = useGetEventTicketsQuery(
    {eventId},
    {skip: myTicketsQuery.isLoading || Boolean(cachedTickets), refetchOnMountOrArgChange: true},
  );

  return cachedTickets ? {...myTicketsQuery, currentData: cachedTickets} : eventTicketsQuery;
}
