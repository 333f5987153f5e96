import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useContactList} from '../../hooks/useContactList';
import {useScheduledReminders} from '../../hooks/useScheduledReminders';
import {useGetCardQuery, useGetContactOverviewQuery} from '../../services/api';
import {selectFollowUps} from '../../store/connectionOutbox';

const MAX_CACHED_CONTACT_COUNT = 500;

function createReminder({id, contact, followUpAt}) {
  return {
    id,
    title: `Follow up with ${contact.name}`,
    body: 'Open your notes and get in touch.',
    timestamp: Date.parse(followUpAt),
    data: {path: `/contacts/${id}`},
  };
}

function useContactPrefetch() {
  const {data, fetchNextPage, hasNextPage, isError, isFetching} = useContactList();
  const contactCount = data?.pages.flatMap(page => page.items).length;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError && contactCount < MAX_CACHED_CONTACT_COUNT) {
      fetchNextPage();
    }
  }, [contactCount, fetchNextPage, hasNextPage, isError, isFetching]);
}

/** Caches the card and the contacts for offline use, and schedules the follow-up reminders. */
export function useNetworkEffects() {
  useGetCardQuery();
  useContactPrefetch();
  useGetContactOverviewQuery();

  const followUps = useSelector(selectFollowUps);
  const reminders = useMemo(() => followUps?.map(createReminder), [followUps]);
  useScheduledReminders('follow-up', reminders);
}
