import {useMemo} from 'react';

import {useIsOnline} from '../../hooks/useIsOnline';
import {useListConversationsInfiniteQuery} from '../../services/api';
import {matchesSearch} from '../../utils/text';
import {transformPages} from '../../utils/transformPages';
import {getConversationTitle} from './conversationText';

function compareByRecency(left, right) {
  return Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt);
}

function matchesFilters(conversation, {type, query}) {
  return (
    (!type || conversation.type === type) &&
    matchesSearch(query, getConversationTitle(conversation), conversation.peer?.company)
  );
}

/**
 * The list query, in the order that frames have since produced. Reordering the cache itself would
 * copy every shifted conversation, and re-render its row. Offline, it filters the cached list.
 */
export function useConversationList({type, query}) {
  const isOnline = useIsOnline();
  const listQuery = useListConversationsInfiniteQuery(isOnline ? {type, query} : {});
  const data = useMemo(
    () =>
      transformPages(listQuery.data, items =>
        items
          .filter(item => isOnline || matchesFilters(item, {type, query}))
          .sort(compareByRecency),
      ),
    [isOnline, listQuery.data, query, type],
  );
  return {...listQuery, data};
}
