import {useMemo} from 'react';

import {useListConnectionsInfiniteQuery} from '../services/api';
import {matchesSearch} from '../utils/text';
import {transformPages} from '../utils/transformPages';
import {useIsOnline} from './useIsOnline';

// The offline cache holds the first page, so it has the largest size that the server allows.
const PAGE_SIZE = 100;

function matchesFilters({contact, notes, tags, metAtEvent}, {query, tag, eventId}) {
  return (
    (!tag || tags.includes(tag)) &&
    (!eventId || metAtEvent?.id === eventId) &&
    (!query || matchesSearch(query, contact.name, contact.company, notes, tags))
  );
}

/** The infinite query of the user's connections. Offline, it filters the cached list. */
export function useContactList({query, tag, eventId} = {}) {
  const isOnline = useIsOnline();
  const serverFilters = isOnline ? {query, tag, eventId} : {};
  const listQuery = useListConnectionsInfiniteQuery({...serverFilters, limit: PAGE_SIZE});
  const data = useMemo(
    () =>
      transformPages(listQuery.data, items =>
        items.filter(item => isOnline || matchesFilters(item, {query, tag, eventId})),
      ),
    [eventId, isOnline, listQuery.data, query, tag],
  );
  return {...listQuery, data};
}
