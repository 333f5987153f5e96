import {useMemo} from 'react';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useScheduledReminders} from '../../hooks/useScheduledReminders';
import {useGetMyTicketsQuery} from '../../services/api';
import {DAY_MS, HOUR_MS} from '../../utils/dates';
import {formatZonedTime} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

const LEAD_TIMES = [
  {durationMs: DAY_MS, label: 'Tomorrow'},
  {durationMs: HOUR_MS, label: 'In one hour'},
];

function createReminders({event}) {
  return LEAD_TIMES.map(({durationMs, label}) => ({
    id: `${event.id}:${durationMs}`,
    title: event.title,
    body: joinWithDot(label, formatZonedTime(event.startsAt, event.timezone), event.venueName),
    timestamp: Date.parse(event.startsAt) - durationMs,
    data: {path: `/events/${event.id}/ticket`},
  }));
}

/** Schedules reminders for the user's events. Its subscription also keeps the tickets cached. */
export function useEventReminders() {
  const isMuted = useCurrentUser()?.mutedCategories.includes('events');
  const events = useGetMyTicketsQuery().data?.events;
  const reminders = useMemo(
    () => (isMuted ? [] : events?.flatMap(createReminders)),
    [events, isMuted],
  );

  useScheduledReminders('event', reminders);
}
