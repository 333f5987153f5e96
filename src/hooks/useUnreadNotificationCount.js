import {useGetInboxSummaryQuery} from '../services/api';

function selectCount({data}) {
  return {count: data?.unreadCount ?? 0};
}

export function useUnreadNotificationCount() {
  return useGetInboxSummaryQuery(undefined, {selectFromResult: selectCount}).count;
}
