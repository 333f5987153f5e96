import {
  formatCalendarDate,
  formatCountdown,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatRelativeTime,
  formatShortTimestamp,
  formatTimeZoneSuffix,
  getDayKey,
  getDeviceTimeZone,
  MINUTE_MS,
} from '../../src/utils/dates';

const INSTANT = '2027-03-18T13:00:00Z';
const NEW_YORK = 'America/New_York';

// Timestamps without an offset are local, so the results are the same in every time zone.
const LOCAL_NOW = '2027-06-17T15:00:00';

test('formatDateTime uses the given time zone', () => {
  expect(formatDateTime(INSTANT, NEW_YORK)).toBe('Mar 18, 9:00 AM');
});

test('getDayKey returns the date in the given time zone', () => {
  expect(getDayKey(INSTANT, 'Pacific/Auckland')).toBe('2027-03-19');
});

test('formatCalendarDate applies no time zone', () => {
  expect(formatCalendarDate('2027-04-04')).toBe('Apr 4, 2027');
});

test.each([
  ['2027-03-19T02:00:00Z', 'Thu, Mar 18'],
  ['2027-03-19T04:00:00Z', 'Thu, Mar 18'],
  ['2027-03-19T21:00:00Z', 'Thu, Mar 18 – Fri, Mar 19'],
])('formatDateRange ending at %s is %j', (endsAt, expected) => {
  expect(formatDateRange(INSTANT, endsAt, NEW_YORK, INSTANT)).toBe(expected);
});

test('formatDateRange names a year other than the current one', () => {
  const now = '2028-01-10T12:00:00Z';

  expect(formatDateRange(INSTANT, '2027-03-19T02:00:00Z', NEW_YORK, now)).toBe('Thu, Mar 18, 2027');
});

describe('formatTimeZoneSuffix', () => {
  test("is empty in the phone's time zone", () => {
    expect(formatTimeZoneSuffix(INSTANT, getDeviceTimeZone())).toBe('');
  });

  test('names a different time zone', () => {
    expect(formatTimeZoneSuffix(INSTANT, 'Pacific/Marquesas')).toBe(' GMT-9:30');
  });
});

test.each([
  ['2027-06-17T15:00:20', 'Just now'],
  ['2027-06-17T14:59:00', '1 minute ago'],
  ['2027-06-17T13:00:00', '2 hours ago'],
  ['2027-06-16T23:00:00', 'Yesterday'],
  ['2027-03-09T12:00:00', 'Mar 9'],
  ['2025-03-09T12:00:00', 'Mar 9, 2025'],
])('formatRelativeTime(%s) is %j', (instant, expected) => {
  expect(formatRelativeTime(instant, LOCAL_NOW)).toBe(expected);
});

test.each([
  ['2027-06-17T09:38:00', '9:38 AM'],
  ['2027-06-16T09:38:00', 'Yesterday'],
  ['2027-06-14T09:38:00', 'Mon'],
  ['2027-06-10T09:38:00', 'Jun 10'],
])('formatShortTimestamp(%s) is %j', (instant, expected) => {
  expect(formatShortTimestamp(instant, LOCAL_NOW)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [150, '2 hr 30 min'],
])('formatDuration of %d minutes is %j', (minuteCount, expected) => {
  expect(formatDuration(0, minuteCount * MINUTE_MS)).toBe(expected);
});

test.each([
  [852000, '14:12'],
  [1, '0:01'],
  [-5000, '0:00'],
  [3661000, '1:01:01'],
])('formatCountdown(%d) is %j', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
