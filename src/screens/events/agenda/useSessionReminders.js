import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useScheduledReminders} from '../../../hooks/useScheduledReminders';
import {useGetStarredSessionsQuery} from '../../../services/api';
import {selectStarredSessions} from '../../../store/starredSessions';
import {MINUTE_MS} from '../../../utils/dates';
import {getPhase} from '../../../utils/events';
import {joinWithDot} from '../../../utils/text';

export const REMINDER_LEAD_MINUTES = 10;
const POLLING_INTERVAL_MS = 2 * MINUTE_MS;

function createReminder({id, eventId, title, startsAt, room}) {
  return {
    id,
    title,
    body: joinWithDot(`Starts in ${REMINDER_LEAD_MINUTES} minutes`, room),
    timestamp: Date.parse(startsAt) - REMINDER_LEAD_MINUTES * MINUTE_MS,
    data: {path: `/events/${eventId}/sessions/${id}`},
  };
}

/** Keeps the starred sessions cached, and their reminders equal to the server's schedule. */
export function useSessionReminders() {
  const starredSessions = useSelector(selectStarredSessions);
  const now = useCurrentTime(POLLING_INTERVAL_MS);
  const isMuted = useCurrentUser()?.mutedCategories.includes('events');
  const reminders = useMemo(() => {
    const sessions = starredSessions.filter(session => getPhase(session, now) !== 'ended');
    return isMuted ? [] : sessions.map(createReminder);
  }, [isMuted, now, starredSessions]);
  const {data} = useGetStarredSessionsQuery(undefined, {
    pollingInterval: reminders.length > 0 ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useScheduledReminders('session', data && reminders);
}
