import {
  applyQueuedScans,
  EMPTY_TICKET_LIST,
  evaluateScan,
  listTickets,
  MAX_CHANGE_COUNT,
  mergeTickets,
} from '../../../src/services/checkin/ticketList';
import {createCheckinTicket, createOtherTickets, TICKET_CODE} from '../../support/checkinFactories';

const SCAN = {ticketCode: TICKET_CODE, scannedAt: '2027-03-18T13:10:00Z'};
const ADMISSION = {
  ticketCode: TICKET_CODE,
  scannedAt: '2027-03-18T12:52:00Z',
  decision: 'admitted',
};
const LIST = mergeTickets(EMPTY_TICKET_LIST, [
  createCheckinTicket(),
  ...createOtherTickets(MAX_CHANGE_COUNT),
]);

test.each([
  [{status: 'confirmed'}, {result: 'checked_in'}],
  [{status: 'checked_in'}, {result: 'already_checked_in'}],
  [{status: 'held'}, {result: 'invalid', reason: 'unpaid'}],
  [{status: 'cancelled'}, {result: 'invalid', reason: 'cancelled'}],
  [{ticketCode: 'TRANSFERRED0'}, {result: 'invalid', reason: 'unknown'}],
])('a ticket that changed to %j gives %j', (changes, expectedAnswer) => {
  const list = mergeTickets(LIST, [createCheckinTicket({revision: 2, ...changes})]);

  expect(evaluateScan(list, SCAN)).toMatchObject(expectedAnswer);
});

test('a late response does not replace a newer revision', () => {
  const list = mergeTickets(LIST, [createCheckinTicket({revision: 3, status: 'cancelled'})]);

  const newList = mergeTickets(list, [createCheckinTicket({revision: 2})]);

  expect(evaluateScan(newList, SCAN).reason).toBe('cancelled');
});

test('a changed ticket is listed once', () => {
  const list = mergeTickets(LIST, [createCheckinTicket({revision: 2})]);

  expect(listTickets(list)).toHaveLength(MAX_CHANGE_COUNT + 1);
});

test('a queued admission gives the next scan its time', () => {
  const answer = evaluateScan(applyQueuedScans(LIST, [ADMISSION]), SCAN);

  expect(answer).toMatchObject({result: 'already_checked_in', checkedInAt: ADMISSION.scannedAt});
});

test('a queued undo makes the ticket usable again', () => {
  const list = applyQueuedScans(LIST, [ADMISSION, {...ADMISSION, decision: 'undone'}]);

  expect(evaluateScan(list, SCAN).result).toBe('checked_in');
});

test('an admission that is both queued and downloaded counts once', () => {
  const list = mergeTickets(LIST, [createCheckinTicket({revision: 2, status: 'checked_in'})]);

  const {statusCounts} = applyQueuedScans(list, [ADMISSION]);

  expect(statusCounts).toMatchObject({checked_in: 1, confirmed: MAX_CHANGE_COUNT});
});
