import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import {string} from 'yup';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** An ISO instant that must be later than the sibling field `startName`, if both are set. */
export function createEndTimeSchema(startName) {
  return string().test('after-start', 'Choose a time after the start.', (end, {parent}) => {
    const start = parent[startName];
    return !start || !end || Date.parse(end) > Date.parse(start);
  });
}

export const startTimeSchema = string().required('Choose when it starts.');
export const endTimeSchema = createEndTimeSchema('startsAt').required('Choose when it ends.');

export function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Returns the instant at which a clock in `nextZone` reads what `instant` does in `previousZone`. */
export function changeTimeZone(instant, previousZone, nextZone) {
  const wallTime = dayjs(instant).tz(previousZone).format('YYYY-MM-DDTHH:mm');
  return dayjs.tz(wallTime, nextZone).toISOString();
}

/** "America/New_York" gives "New York". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split('/').at(-1).replace(/_/g, ' ');
}
