import {useMemo} from 'react';

import {useListConversationsInfiniteQuery} from '../../services/api';

function sortByRecency({pages}) {
  const items = pages
    .flatMap(page => page.items)
    .sort((left, right) => Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt));
  return {pages: [{items}]};
}

/**
 * The list query, in the order that frames have since produced. Reordering the cache itself would
 * copy every shifted conversation, and re-render its row.
 */
export function useConversationList(filters) {
  const query = useListConversationsInfiniteQuery(filters);
  const data = useMemo(() => query.data && sortByRecency(query.data), [query.data]);
  return {...query, data};
}
