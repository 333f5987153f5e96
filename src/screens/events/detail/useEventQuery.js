import {useIsOnline} from '../../../hooks/useIsOnline';
import {useGetEventQuery, useListEventsInfiniteQuery} from '../../../services/api';
import {OFFLINE_ERROR} from '../../../utils/errors';

const UNFILTERED_LIST = {period: 'upcoming', tag: null};

/** Offline, an event that was never opened is its cached list item, which lacks `ticketTypes`. */
export function useEventQuery(eventId) {
  const eventQuery = useGetEventQuery({eventId});
  // The error outlasts a reconnection until the refetch ends.
  const isOffline = !useIsOnline() || eventQuery.error?.code === OFFLINE_ERROR.code;
  const needsListItem = isOffline && !eventQuery.currentData;
  const listQuery = useListEventsInfiniteQuery(UNFILTERED_LIST, {skip: !needsListItem});
  const listItems = listQuery.currentData?.pages.flatMap(page => page.items);

  return needsListItem
    ? {...eventQuery, currentData: listItems?.find(({id}) => id === eventId)}
    : eventQuery;
}
