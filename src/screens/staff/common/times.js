import {string} from 'yup';

import {getWallTimeMs} from '../../../utils/dates';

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
  // dayjs's timezone plugin is wrong on iOS, where Hermes labels the 1 of "GMT+1" as the minute.
  const getOffsetMs = timeMs => getWallTimeMs(timeMs, nextZone) - timeMs;
  const wallTimeMs = getWallTimeMs(instant, previousZone);
  // The first estimate can lie on the other side of a daylight saving transition.
  const estimateMs = wallTimeMs - getOffsetMs(wallTimeMs);
  return new Date(wallTimeMs - getOffsetMs(estimateMs)).toISOString();
}

/** "America/New_York" gives "New York". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split('/').at(-1).replace(/_/g, ' ');
}
