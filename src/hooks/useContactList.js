import {useMemo} from 'react';

import {useListConnectionsInfiniteQuery} from '../services/api';
import {OFFLINE_ERROR} from '../utils/errors';
import {matchesSearch} from '../utils/text';
import {transformPages} from '../utils/transformPages';
import {useIsOnline} from './useIsOnline';

const PAGE_SIZE = 100;

function matchesFilters({contact, notes, tags, metAtEvent}, {query, tag, eventId}) {
  return (
    (!tag || tags.some(candidate => candidate.toLowerCase() === tag.toLowerCase())) &&
    (!eventId || metAtEvent?.id === eventId) &&
    (!query || matchesSearch(query, contact.name, contact.company, contact.interests, notes, tags))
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

  // A page that is not cached may hold a match.
  if (!isOnline && listQuery.hasNextPage && data.pages.every(page => page.items.length === 0)) {
    return {...listQuery, data, currentData: undefined, error: OFFLINE_ERROR};
  }
  return {...listQuery, data};
}
