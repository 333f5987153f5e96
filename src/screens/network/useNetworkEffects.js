import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useContactList} from '../../hooks/useContactList';
import {useScheduledReminders} from '../../hooks/useScheduledReminders';
import {useGetCardQuery, useGetContactOverviewQuery} from '../../services/api';
import {selectFollowUps} from '../../store/connectionOutbox';

function createReminder({id, contact, followUpAt}) {
  return {
    id,
    title: `Follow up with ${contact.name}`,
    body: 'Open your notes and get in touch.',
    timestamp: Date.parse(followUpAt),
    data: {path: `/contacts/${id}`},
  };
}

/** Caches the card and the contacts for offline use, and schedules the follow-up reminders. */
export function useNetworkEffects() {
  useGetCardQuery();
  useContactList();
  useGetContactOverviewQuery();

  const followUps = useSelector(selectFollowUps);
  const reminders = useMemo(() => followUps?.map(createReminder), [followUps]);
  useScheduledReminders('follow-up', reminders);
}
