import {useGetUnreadSummaryQuery} from '../services/api';

function selectTotal({data}) {
  return {total: data?.conversations.reduce((sum, state) => sum + state.unreadCount, 0) ?? 0};
}

/** Returns the number of unread messages in unmuted conversations. */
export function useUnreadMessageCount() {
  return useGetUnreadSummaryQuery(undefined, {selectFromResult: selectTotal}).total;
}
