import {captureScreen} from '../support/captureScreen';
import {enterTicketCode} from '../support/checkin';
import {goOffline} from '../support/device';
import {test} from '../support/fixtures';
import {failRequests} from '../support/routes';
import {findEvent, findUser} from '../support/seed';

const STAFF_NAME = 'Grace Lindqvist';
const UNKNOWN_CODE = '0000-0000-0000';

async function findTicketCode(db, eventTitle) {
  const [{ticketCode}] = await db.query(
    "SELECT ticket_code FROM tickets WHERE holder_name = 'Amara Okafor' AND event_id = $1",
    [(await findEvent(db, eventTitle)).id],
  );
  return ticketCode;
}

async function captureResult(page, ticketCode, name) {
  const scanNextButton = page.getByRole('button', {name: 'Scan next'});
  await enterTicketCode(page, ticketCode);
  await scanNextButton.waitFor();
  await captureScreen(page, name);
  await scanNextButton.click();
}

test('event picker, scanner and each result', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, STAFF_NAME), {path: '/staff/checkin'});
  await page.getByText('Open an event once').waitFor();
  await captureScreen(page, 'checkin/events');

  await page.getByRole('button', {name: 'Annual Finance Summit'}).click();
  await page.getByText(/\d checked in/).waitFor();
  const ticketCode = await findTicketCode(db, 'Annual Finance Summit');
  await captureResult(page, ticketCode, 'checkin/green');
  await captureResult(page, ticketCode, 'checkin/amber');
  await captureResult(page, await findTicketCode(db, 'Treasury Masterclass'), 'checkin/red');
  await goOffline(page);
  await captureResult(page, UNKNOWN_CODE, 'checkin/red-offline');
});

test('scanner with a conflict, and Find by name', async ({db, openApp}) => {
  const event = await findEvent(db, 'Tax Update Briefing');
  const page = await openApp(await findUser(db, STAFF_NAME), {path: `/staff/checkin/${event.id}`});
  const conflictButton = page.getByRole('button', {name: 'Review 1 conflict'});
  await conflictButton.waitFor();
  await captureScreen(page, 'checkin/scanner');

  await conflictButton.click();
  await page.getByText('Admitted twice').waitFor();
  await captureScreen(page, 'checkin/conflicts');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Find by name'}).click();
  await page.getByRole('searchbox').fill('walter');
  await page.getByText('No ticket in that name').waitFor();
  await captureScreen(page, 'checkin/find-by-name-no-matches');

  await page.getByRole('searchbox').fill('ma');
  await page.getByRole('button', {name: /^Undo/}).first().waitFor();
  await captureScreen(page, 'checkin/find-by-name');
});

test('scanner without a camera or a ticket list', async ({db, openApp}) => {
  const event = await findEvent(db, 'Annual Finance Summit');
  const page = await openApp(await findUser(db, STAFF_NAME), {
    path: `/staff/checkin/${event.id}`,
    permissions: {camera: 'denied'},
    beforeLaunch: newPage => failRequests(newPage, '/checkin/events/*/tickets'),
  });
  await page.getByText('No ticket list on this phone').waitFor();
  await captureScreen(page, 'checkin/camera-denied');

  await page.getByRole('button', {name: 'Enter code'}).click();
  await captureScreen(page, 'checkin/code-entry');
});
