import {resolveTimeZone} from './resolveTimeZone';
import {formatCount, LOCALE} from './text';

// An `instant` is an ISO string, a Date or epoch milliseconds. `timeZone` is an IANA name, and
// defaults to the phone's time zone.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FORMAT_OPTIONS = {
  time: {hour: 'numeric', minute: '2-digit'},
  time24Hour: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
  timeWithZone: {hour: 'numeric', minute: '2-digit', timeZoneName: 'short'},
  date: {month: 'short', day: 'numeric', year: 'numeric'},
  numericDate: {month: '2-digit', day: '2-digit', year: 'numeric'},
  monthDay: {month: 'short', day: 'numeric'},
  dayLabel: {weekday: 'short', month: 'short', day: 'numeric'},
  dayLabelWithYear: {weekday: 'short', month: 'short', day: 'numeric', year: 'numeric'},
  weekday: {weekday: 'short'},
  year: {year: 'numeric'},
  month: {month: 'short'},
  dayOfMonth: {day: 'numeric'},
};

// Constructing an Intl.DateTimeFormat costs far more than calling `format`.
const formatterCache = new Map();

function formatInstant(formatName, instant, timeZone) {
  // The phone's UTC offset is part of the key because its time zone can change while the app runs.
  const cacheKey = `${formatName}:${timeZone ?? new Date().getTimezoneOffset()}`;
  if (!formatterCache.has(cacheKey)) {
    const options = {
      ...FORMAT_OPTIONS[formatName],
      ...(timeZone && {timeZone: resolveTimeZone(timeZone)}),
    };
    formatterCache.set(cacheKey, new Intl.DateTimeFormat(LOCALE, options));
  }
  // ICU versions differ in the space character before AM and PM.
  return formatterCache.get(cacheKey).format(new Date(instant)).replace(/\s/g, ' ');
}

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "9:00 AM" */
export function formatTime(instant, timeZone) {
  return formatInstant('time', instant, timeZone);
}

/** "Mar 18, 2027" */
export function formatDate(instant, timeZone) {
  return formatInstant('date', instant, timeZone);
}

/** "Mar 18" */
export function formatMonthDay(instant, timeZone) {
  return formatInstant('monthDay', instant, timeZone);
}

/** "2027" */
export function formatYear(instant, timeZone) {
  return formatInstant('year', instant, timeZone);
}

export function isCurrentYear(instant, timeZone, now = Date.now()) {
  return formatYear(instant, timeZone) === formatYear(now, timeZone);
}

export function isToday(instant, timeZone) {
  return getDayKey(instant, timeZone) === getDayKey(Date.now(), timeZone);
}

/** Returns false for a null `instant`. */
export function isFuture(instant, now = Date.now()) {
  return Date.parse(instant) > now;
}

/** "Mar 18", or "Mar 18, 2025" outside the current year. */
export function formatShortDate(instant, timeZone, now = Date.now()) {
  return formatInstant(
    isCurrentYear(instant, timeZone, now) ? 'monthDay' : 'date',
    instant,
    timeZone,
  );
}

/** "Mar" */
export function formatMonth(instant, timeZone) {
  return formatInstant('month', instant, timeZone);
}

/** "18" */
export function formatDayOfMonth(instant, timeZone) {
  return formatInstant('dayOfMonth', instant, timeZone);
}

/** "Thu, Mar 18" */
export function formatDayLabel(instant, timeZone) {
  return formatInstant('dayLabel', instant, timeZone);
}

/** "Mar 18, 9:00 AM" */
export function formatDateTime(instant, timeZone) {
  return `${formatMonthDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Thu, Mar 18" or "Thu, Mar 18 – Fri, Mar 19", followed by the year unless it is the current one. */
export function formatDateRange(startsAt, endsAt, timeZone, now = Date.now()) {
  // An end at midnight belongs to the day before.
  const lastInstant = new Date(endsAt) - 1;
  const isSameDay = getDayKey(startsAt, timeZone) === getDayKey(lastInstant, timeZone);
  const endLabel = formatInstant(
    isCurrentYear(lastInstant, timeZone, now) ? 'dayLabel' : 'dayLabelWithYear',
    lastInstant,
    timeZone,
  );
  return isSameDay ? endLabel : `${formatDayLabel(startsAt, timeZone)} – ${endLabel}`;
}

/** "9:00 AM – 9:45 AM" */
export function formatTimeRange(startsAt, endsAt, timeZone) {
  return `${formatTime(startsAt, timeZone)} – ${formatTime(endsAt, timeZone)}`;
}

/** "2027-04-04" gives "Apr 4, 2027" in every time zone. */
export function formatCalendarDate(calendarDate) {
  return formatDate(`${calendarDate}T00:00:00Z`, 'UTC');
}

/** "2027-03-18", the calendar date of `instant` in `timeZone`. */
export function getDayKey(instant, timeZone) {
  const [month, day, year] = formatInstant('numericDate', instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the date and time of `instant` in `timeZone`, to the minute, as if they were in UTC. */
export function getWallTimeMs(instant, timeZone) {
  const [hour, minute] = formatInstant('time24Hour', instant, timeZone).split(':').map(Number);
  // Hermes on Android can format midnight as hour 24.
  return Date.parse(getDayKey(instant, timeZone)) + (hour % 24) * HOUR_MS + minute * MINUTE_MS;
}

/** Both arguments are 'YYYY-MM-DD'. The result is negative if `endDate` is the earlier one. */
export function countDaysBetween(startDate, endDate) {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}

/** " EDT", with its leading space, or "" if the phone's clock agrees with `timeZone` at `instant`. */
export function formatTimeZoneSuffix(instant, timeZone) {
  if (formatDateTime(instant, timeZone) === formatDateTime(instant)) {
    return '';
  }
  return ` ${formatInstant('timeWithZone', instant, timeZone).split(' ').pop()}`;
}

function countDaysSince(instant, now) {
  return countDaysBetween(getDayKey(instant), getDayKey(now));
}

function formatPastDay(instant, now) {
  return countDaysSince(instant, now) === 1
    ? 'Yesterday'
    : formatShortDate(instant, undefined, now);
}

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday", "Mar 9" or "Mar 9, 2025". */
export function formatRelativeTime(instant, now = Date.now()) {
  const elapsedMs = new Date(now) - new Date(instant);
  // A timestamp slightly in the future comes from clock skew between the phone and the server.
  if (elapsedMs > -HOUR_MS && elapsedMs < HOUR_MS) {
    const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
    return minuteCount < 1 ? 'Just now' : `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (elapsedMs > 0 && countDaysSince(instant, now) === 0) {
    return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  }
  return formatPastDay(instant, now);
}

/** "9:38 AM", "Yesterday", "Mon" or "Mar 8", for the corner of a list row. */
export function formatShortTimestamp(instant, now = Date.now()) {
  const dayCount = countDaysSince(instant, now);
  if (dayCount === 0) {
    return formatTime(instant);
  }
  return dayCount > 1 && dayCount < 7
    ? formatInstant('weekday', instant)
    : formatPastDay(instant, now);
}

/** "45 min" and "90 min", then "2 hr" and "2 hr 30 min". */
export function formatDuration(startsAt, endsAt) {
  const totalMinutes = Math.round((new Date(endsAt) - new Date(startsAt)) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours < 2) {
    return `${totalMinutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "14:12" or "23:59:01". A negative `remainingMs` gives "0:00". */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
