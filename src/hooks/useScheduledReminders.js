import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';
import {useIsAppActive} from './useIsAppActive';

// iOS keeps 64 scheduled notifications, which the event, session and follow-up groups share.
const MAX_REMINDERS_PER_GROUP = 20;

async function replaceReminders(notifications, groupName, reminders) {
  const upcomingReminders = reminders
    .filter(reminder => reminder.timestamp > Date.now())
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_REMINDERS_PER_GROUP)
    .map(reminder => ({...reminder, id: `${groupName}:${reminder.id}`}));
  const obsoleteIds = (await notifications.getScheduledIds()).filter(
    id => id.startsWith(`${groupName}:`) && !upcomingReminders.some(reminder => reminder.id === id),
  );

  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelNotification(id)),
    ...upcomingReminders.map(reminder => notifications.scheduleNotification(reminder)),
  ]);
}

/**
 * Keeps the device's scheduled notifications of `groupName` equal to `reminders`, a memoized array
 * of `{id, title, body, timestamp, data: {path}}`. Nothing changes while it is undefined.
 */
export function useScheduledReminders(groupName, reminders) {
  const {notifications} = useServices();
  const isAppActive = useIsAppActive();

  // Each change of `isAppActive` replaces the delivered reminders with those beyond the limit.
  useEffect(() => {
    if (reminders) {
      replaceReminders(notifications, groupName, reminders);
    }
  }, [groupName, isAppActive, notifications, reminders]);
}
