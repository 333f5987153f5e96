import {formatDateTime, formatTimeZoneSuffix} from '../../utils/dates';

/** Formats `instant` in the time zone of `event`, as in "Mar 18, 9:00 AM". */
export function formatEventInstant(instant, {timezone}) {
  return formatDateTime(instant, timezone) + formatTimeZoneSuffix(instant, timezone);
}

/** Returns false for a null `instant`. */
export function isFuture(instant) {
  return Date.parse(instant) > Date.now();
}
