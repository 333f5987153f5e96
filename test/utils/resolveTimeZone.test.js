import {formatZonedTime} from '../../src/utils/events';
import {resolveTimeZone} from '../../src/utils/resolveTimeZone';

function rejectTimeZone(rejectedName) {
  const {DateTimeFormat} = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === rejectedName) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test('a renamed time zone falls back to its former name', () => {
  rejectTimeZone('Asia/Kolkata');

  expect(resolveTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

test('a time in an unknown time zone is shown in UTC', () => {
  expect(formatZonedTime('2027-03-18T13:00:00Z', 'Europe/Unknown')).toMatch(/^1:00 PM( UTC)?$/);
});
