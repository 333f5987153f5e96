import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createCheckinResponse,
  createCheckinTicket,
  createOtherTickets,
  createTicketListPage,
  TICKET_CODE,
  TICKET_LIST_ROUTE,
} from '../../support/checkinFactories';
import {createAccount} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const environment = setUpTestEnvironment();

const scanCode = text => act(async () => environment.services.camera.emitScan(text));
const goOffline = () => act(async () => environment.services.network.setIsOnline(false));

async function openScanner(expectedText = '0 of 3 checked in') {
  const user = createAccount({role: 'staff'});
  await renderApp(environment, {user, path: '/staff/checkin/event-1'});
  await screen.findByText(expectedText);
}

beforeEach(() => {
  const tickets = [createCheckinTicket(), ...createOtherTickets(2)];
  environment.server.setResponse(TICKET_LIST_ROUTE, createTicketListPage(tickets));
  environment.server.setResponse('POST /checkin', createCheckinResponse());
});

test('a code that stays in the frame is submitted once', async () => {
  await openScanner();

  await scanCode(TICKET_CODE);
  await screen.findByText('Checked in: Tomás Reyes');
  await scanCode(TICKET_CODE);

  await screen.findByText('Checked in: Tomás Reyes');
  expect(environment.server.getRequests('POST /checkin')).toHaveLength(1);
});

test('each result has its own vibration', async () => {
  await openScanner();
  await goOffline();

  for (const text of [TICKET_CODE, '7kq2-m9xd-4tvb', 'https://example.org']) {
    await scanCode(text);
  }

  const patterns = environment.services.vibration.vibrate.mock.calls.flat();
  expect(patterns).toEqual(['success', 'warning', 'error']);
});

test('an unknown code says how old the list is when offline', async () => {
  await openScanner();
  await goOffline();

  await scanCode('000000000000');

  expect(screen.getByText(/Last updated: Just now/)).toBeOnTheScreen();
});

test('undo withdraws the admission by its scan id', async () => {
  environment.server.setResponse('POST /checkin/batch', {results: [], newConflictCount: 0});
  await openScanner();
  await scanCode(TICKET_CODE);
  const {scanId} = await waitForRequestBody(environment.server, 'POST /checkin');

  await pressControl('Undo');

  const {scans} = await waitForRequestBody(environment.server, 'POST /checkin/batch');
  expect(scans).toMatchObject([{scanId, isAdmitted: false}]);
});

test('without a ticket list, a failed scan is retried with the same id', async () => {
  environment.server.setError(TICKET_LIST_ROUTE, 503);
  environment.server.setError('POST /checkin', 503);
  await openScanner('No ticket list on this phone');
  await scanCode(TICKET_CODE);
  const firstBody = await waitForRequestBody(environment.server, 'POST /checkin');

  await pressControl('Try again');

  expect(await waitForRequestBody(environment.server, 'POST /checkin', 1)).toEqual(firstBody);
});

test('an incomplete typed code shows an error at its field', async () => {
  await openScanner();
  await pressControl('Enter code');

  await fillField('Ticket code', '7KQ2');
  await pressControl('Check in');

  expect(await screen.findByText('A ticket code has 12 letters and digits.')).toBeOnTheScreen();
});

test('leaving the code field empty shows no error', async () => {
  await openScanner();
  await pressControl('Enter code');
  const input = await screen.findByLabelText('Ticket code');

  await act(async () => fireEvent(input, 'blur'));

  expect(screen.getByText('It’s printed below the QR code.')).toBeOnTheScreen();
});

test('the flashlight button turns on the torch', async () => {
  await openScanner();

  await pressControl('Turn on the flashlight');

  expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

test('the scanner has no camera for a user who is not staff', async () => {
  environment.server.setError(TICKET_LIST_ROUTE, 403);

  await openScanner('Not allowed');

  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});

test('a holder is found by name and checked in offline', async () => {
  await openScanner();
  await goOffline();
  await pressControl('Find by name');

  await fillField('Search ticket holders', 'reyes tomas');
  await pressControl('Check in, Tomás Reyes');

  expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
});
