import {
  applyBoundaryDates,
  formatExpiryCountdown,
  formatValidity,
  isRenewalOpen,
} from '../../src/utils/membership';
import {createMembership} from '../support/membershipFactories';

test.each([
  ['2097-04-04T23:59:59-04:00', 'active'],
  ['2097-04-05T00:00:00-04:00', 'grace'],
  ['2097-05-04T23:59:59-04:00', 'grace'],
  ['2097-05-05T00:00:00-04:00', 'expired'],
])('at %s in the organization’s time zone, the status is %s', (instant, expectedStatus) => {
  expect(applyBoundaryDates(createMembership(), instant).status).toBe(expectedStatus);
});

test('a clock that is set back does not restore an expired membership', () => {
  const membership = createMembership({status: 'expired', statusDate: '2097-06-01'});

  expect(applyBoundaryDates(membership, '2097-01-01T12:00:00Z').status).toBe('expired');
});

test.each(['active', 'pending'])('without an expiry date, the status stays %s', status => {
  const membership = createMembership({status, expiryDate: null, graceEndDate: null});

  expect(applyBoundaryDates(membership, '2150-01-01T12:00:00Z').status).toBe(status);
});

test.each([
  ['2097-02-02', false],
  ['2097-02-03', true],
])('on %s, isRenewalOpen is %s', (statusDate, expectedResult) => {
  expect(isRenewalOpen(createMembership({statusDate}))).toBe(expectedResult);
});

test.each([
  ['2097-04-03', 'Expires in 1 day'],
  ['2097-04-04', 'Expires today'],
  ['2097-04-07', 'Expired 3 days ago'],
  ['2099-04-07', 'Expired over a year ago'],
])('on %s, the countdown is "%s"', (statusDate, expectedText) => {
  expect(formatExpiryCountdown(createMembership({statusDate}))).toBe(expectedText);
});

test.each([
  ['active', '2097-04-04', 'Valid through Apr\u00a04,\u00a02097'],
  ['grace', '2097-04-04', 'Expired Apr\u00a04,\u00a02097'],
  ['active', null, 'Lifetime member'],
  ['pending', null, 'Awaiting payment'],
])('status %s with expiry date %s reads "%s"', (status, expiryDate, expectedText) => {
  expect(formatValidity({status, expiryDate})).toBe(expectedText);
});
