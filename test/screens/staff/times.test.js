import {changeTimeZone} from '../../../src/screens/staff/common/times';

test.each([
  ['a whole-hour offset', '2027-03-18T09:30', 'Europe/Berlin', '+01:00'],
  ['a half-hour offset', '2027-03-18T09:00', 'Asia/Kolkata', '+05:30'],
  ['midnight', '2027-03-18T00:00', 'Pacific/Auckland', '+13:00'],
  ['the hour before daylight saving time', '2027-03-28T01:30', 'Europe/Berlin', '+01:00'],
  ['the first hour of daylight saving time', '2027-03-14T03:30', 'America/New_York', '-04:00'],
])('changeTimeZone keeps the wall time for %s', (description, wallTime, timeZone, offset) => {
  const instant = changeTimeZone(`${wallTime}+09:00`, 'Asia/Tokyo', timeZone);

  expect(instant).toBe(new Date(wallTime + offset).toISOString());
});
