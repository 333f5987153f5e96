import {waitFor} from '@testing-library/react-native';

import {submitScan} from '../../../src/services/checkin/scanning';
import {MAX_CHANGE_COUNT} from '../../../src/services/checkin/ticketList';
import {loadTicketList} from '../../../src/services/checkin/ticketListStorage';
import {synchronizeTicketList} from '../../../src/services/checkin/ticketListSync';
import {deviceConnectivityChanged} from '../../../src/store/connectivitySlice';
import {createStore} from '../../../src/store/createStore';
import {selectOutboxCount} from '../../../src/store/outboxSlice';
import {sessionStarted} from '../../../src/store/sessionSlice';
import {endSession} from '../../../src/store/sessionThunks';
import {HOUR_MS} from '../../../src/utils/dates';
import {
  createCheckinResponse,
  createCheckinTicket,
  createOtherTickets,
  createTicketListPage,
  TICKET_CODE,
  TICKET_LIST_ROUTE,
} from '../../support/checkinFactories';
import {createAccount} from '../../support/factories';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const environment = setUpTestEnvironment();
let store;

function startStore() {
  store = createStore(environment.services);
  store.dispatch(sessionStarted({token: 'token', user: createAccount({role: 'staff'})}));
}

function downloadTickets(tickets, overrides) {
  environment.server.setResponse(TICKET_LIST_ROUTE, createTicketListPage(tickets, overrides));
  return store.dispatch(synchronizeTicketList('event-1'));
}

const scanTicket = (scanId = 'scan-1') =>
  store.dispatch(submitScan('event-1', TICKET_CODE, scanId));
const setIsOnline = isOnline => store.dispatch(deviceConnectivityChanged(isOnline));
const getLastListParams = () => environment.server.getRequests(TICKET_LIST_ROUTE).at(-1).params;

async function waitForBatch() {
  await waitFor(() => expect(selectOutboxCount(store.getState())).toBe(0));
  return (await waitForRequestBody(environment.server, 'POST /checkin/batch')).scans;
}

beforeEach(async () => {
  const response = createCheckinResponse();
  environment.server.setResponse('POST /checkin', response);
  environment.server.setResponse('POST /checkin/batch', {results: [response], newConflictCount: 0});
  startStore();
  await downloadTickets([createCheckinTicket()]);
});

test('a scan that times out is admitted locally and queued with the same id', async () => {
  environment.server.setUnresponsive('POST /checkin');

  await scanTicket('scan-7');

  expect(await waitForBatch()).toMatchObject([{scanId: 'scan-7', isAdmitted: true}]);
});

test('a download that reports a lost response’s check-in does not turn the scan amber', async () => {
  environment.server.setHandler('POST /checkin', async () => {
    await downloadTickets([createCheckinResponse().ticket]);
    return {status: 500};
  });

  const outcome = await scanTicket();

  expect(outcome.result).toBe('checked_in');
  expect(await waitForBatch()).toMatchObject([{isAdmitted: true}]);
});

test('a refusal by the server is not answered locally', async () => {
  environment.server.setError('POST /checkin', 403);

  await expect(scanTicket()).rejects.toMatchObject({status: 403});
});

test('a queued scan has the time of the server’s clock', async () => {
  await downloadTickets([], {serverTime: new Date(Date.now() + 3 * HOUR_MS).toISOString()});
  setIsOnline(false);

  await scanTicket();
  setIsOnline(true);

  const [{scannedAt}] = await waitForBatch();
  expect((Date.parse(scannedAt) - Date.now()) / HOUR_MS).toBeCloseTo(3);
});

test('offline scans are sent in one batch, each with its decision', async () => {
  setIsOnline(false);
  await scanTicket('scan-1');
  await scanTicket('scan-2');

  setIsOnline(true);

  expect(await waitForBatch()).toMatchObject([{isAdmitted: true}, {isAdmitted: false}]);
});

test('an online check-in is known offline before the next download', async () => {
  await scanTicket('scan-1');

  setIsOnline(false);

  expect((await scanTicket('scan-2')).result).toBe('already_checked_in');
});

test('a synchronized check-in is known offline before the next download', async () => {
  setIsOnline(false);
  await scanTicket('scan-1');
  setIsOnline(true);
  await waitForBatch();

  setIsOnline(false);

  expect((await scanTicket('scan-2')).result).toBe('already_checked_in');
});

test('a ticket whose admission is still queued is not admitted again online', async () => {
  setIsOnline(false);
  await scanTicket('scan-1');
  setIsOnline(true);

  const {result} = await scanTicket('scan-2');
  await waitForBatch();

  expect(result).toBe('already_checked_in');
});

test('the next download starts from the token of the first page', async () => {
  environment.server.setHandler(TICKET_LIST_ROUTE, ({params}) => ({
    body: createTicketListPage(
      [],
      params.cursor ? {syncToken: 300} : {syncToken: 200, nextCursor: 'next'},
    ),
  }));
  await store.dispatch(synchronizeTicketList('event-1'));

  await downloadTickets([]);

  expect(getLastListParams()).toEqual({since: '200'});
});

test('a restart restores the snapshot and the later changes', async () => {
  await downloadTickets(createOtherTickets(MAX_CHANGE_COUNT));
  await downloadTickets([createCheckinTicket({revision: 2, status: 'cancelled'})]);

  startStore();

  const {statusCounts} = await store.dispatch(loadTicketList('event-1'));
  expect(statusCounts).toMatchObject({confirmed: MAX_CHANGE_COUNT, cancelled: 1});
});

test('tickets whose snapshot was not written are downloaded again after a restart', async () => {
  environment.services.fileSystem.writeTextFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await downloadTickets(createOtherTickets(MAX_CHANGE_COUNT), {syncToken: 200});
  await downloadTickets([], {syncToken: 300});

  startStore();
  await downloadTickets([]);

  expect(getLastListParams()).not.toHaveProperty('since');
});

test('signing out deletes the ticket list', async () => {
  await store.dispatch(endSession({keepsOutbox: false}));

  startStore();

  expect(await store.dispatch(loadTicketList('event-1'))).toBeUndefined();
});
