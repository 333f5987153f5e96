import {countDaysBetween, formatMonthDay, getDayKey} from '../../utils/dates';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function countDaysUntil(instant) {
  return countDaysBetween(getDayKey(Date.now()), getDayKey(instant));
}

export function formatFollowUpDay(instant) {
  return RELATIVE_DAY_NAMES.get(countDaysUntil(instant)) ?? formatMonthDay(instant);
}
