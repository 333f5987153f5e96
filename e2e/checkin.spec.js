import {enterTicketCode} from './support/checkin';
import {
  clearCamera,
  getDeviceLog,
  goOffline,
  goOnline,
  launchApp,
  scanQrCode,
} from './support/device';
import {createAttendee, createEvent, createStaff, createTicket} from './support/factories';
import {expect, test} from './support/fixtures';

const GREEN = 'rgb(20, 108, 69)';
const AMBER = 'rgb(245, 176, 46)';
const RED = 'rgb(180, 42, 36)';

let attendee;
let event;
let ticket;

test.beforeEach(async ({db}) => {
  attendee = await createAttendee(db);
  event = await createEvent(db);
  ticket = await createTicket(db, attendee, event);
});

async function openScanner(openApp, staffUser, {id: eventId}, options) {
  const page = await openApp(staffUser, {path: `/staff/checkin/${eventId}`, ...options});
  await page.getByText(/^0 of \d checked in/).waitFor();
  return page;
}

async function openTicketQrCode(openApp) {
  const page = await openApp(attendee, {path: `/events/${event.id}/ticket`});
  return page.getByRole('img', {name: 'Ticket QR code for Noor Haddad'});
}

async function expectResult(page, expectedColor, expectedText) {
  await expect(page.getByTestId('result-panel')).toContainText(expectedText);
  await expect(page.getByTestId('result-panel')).toHaveCSS('background-color', expectedColor);
}

test('acceptance 5: the first scan is green and the second is amber', async ({db, openApp}) => {
  const qrCode = await openTicketQrCode(openApp);
  const page = await openScanner(openApp, await createStaff(db), event, {
    beforeLaunch: newPage => newPage.clock.install(),
  });

  await scanQrCode(page, qrCode);
  await expectResult(page, GREEN, 'Checked in: Noor Haddad');
  await expect(page.getByText('1 of 1 checked in')).toBeVisible();

  await clearCamera(page);
  await page.clock.fastForward('00:05');
  await scanQrCode(page, qrCode);

  const [{time}] = await db.query(
    "SELECT to_char(checked_in_at AT TIME ZONE $1, 'FMHH12:MI AM') AS time FROM tickets",
    [event.timezone],
  );
  await expectResult(page, AMBER, `Already checked in at ${time}`);
});

test('an open ticket shows its check-in', async ({createApiClient, db, openApp}) => {
  const staffClient = await createApiClient(await createStaff(db));
  const page = await openApp(attendee, {path: `/events/${event.id}/ticket`});
  await page.getByText('Confirmed').waitFor();

  await staffClient.post('/checkin', {eventId: event.id, ticketCode: ticket.ticketCode});

  await expect(page.getByText(/^Checked in/)).toBeVisible();
});

test('a name that has no ticket prefills the form that issues one', async ({db, openApp}) => {
  const page = await openScanner(openApp, await createStaff(db), event);
  await page.getByRole('button', {name: 'Find by name'}).click();
  await page.getByRole('searchbox').fill('Walter Inman');

  await page.getByRole('button', {name: 'Issue a ticket'}).click();

  await expect(page.getByLabel('Full name')).toHaveValue('Walter Inman');
});

test('acceptance 6: a ticket for another event is red', async ({db, openApp}) => {
  const otherEvent = await createEvent(db, {title: 'CFO Dinner'});
  const page = await openScanner(openApp, await createStaff(db), otherEvent);

  await scanQrCode(page, await openTicketQrCode(openApp));

  await expectResult(page, RED, 'Invalid / wrong event');
  await expect(page.getByText('This ticket is for Annual Summit')).toBeVisible();
});

test('acceptance 12: a denied camera offers Settings and manual entry', async ({db, openApp}) => {
  const permissions = {camera: 'denied'};
  const page = await openScanner(openApp, await createStaff(db), event, {permissions});

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByRole('button', {name: 'Open Settings'}).click();
  expect((await getDeviceLog(page)).settingsOpenCount).toBe(1);

  await enterTicketCode(page, ticket.ticketCode.toLowerCase());
  await expectResult(page, GREEN, 'Checked in: Noor Haddad');
});

test('two offline scans give the earlier check-in and one conflict', async ({db, openApp}) => {
  const qrCode = await openTicketQrCode(openApp);
  // The earlier scan is made on a device whose clock is an hour ahead.
  const firstPage = await openScanner(openApp, await createStaff(db), event, {
    beforeLaunch: newPage => newPage.clock.install({time: Date.now() + 60 * 60 * 1000}),
  });
  const secondPage = await openScanner(openApp, await createStaff(db, {name: 'Aiko'}), event);
  for (const page of [firstPage, secondPage]) {
    await goOffline(page);
  }
  await scanQrCode(firstPage, qrCode);
  await expectResult(firstPage, GREEN, 'Checked in: Noor Haddad');

  await launchApp(firstPage);
  await firstPage.getByRole('tab', {name: 'Me', exact: true}).click();
  for (const name of ['Staff tools', 'Check-in scanner', 'Annual Summit']) {
    await firstPage.getByRole('button', {name}).click();
  }
  await expect(firstPage.getByText('1 scan waiting')).toBeVisible();
  await expect(firstPage.getByText('1 of 1 checked in')).toBeVisible();

  await scanQrCode(secondPage, qrCode);
  await expectResult(secondPage, GREEN, 'Checked in: Noor Haddad');
  for (const page of [secondPage, firstPage]) {
    await goOnline(page);
    await expect(page.getByText(/scans? waiting/)).toBeHidden();
  }

  await firstPage.getByRole('button', {name: 'Review 1 conflict'}).click();
  await expect(firstPage.getByText('Admitted twice')).toHaveCount(1);
  await expect(firstPage.getByText(/^Checked in at .* by Grace Lindqvist/)).toBeVisible();
  expect(await db.query('SELECT checked_in_at FROM tickets')).toEqual(
    await db.query('SELECT min(scanned_at) AS checked_in_at FROM scans'),
  );
});

test('staff undo a check-in from Find by name', async ({db, openApp}) => {
  const page = await openScanner(openApp, await createStaff(db), event);
  await page.getByRole('button', {name: 'Find by name'}).click();
  await page.getByRole('searchbox').fill('hadd');
  await page.getByRole('button', {name: 'Check in, Noor Haddad'}).click();

  await page.getByRole('button', {name: 'Undo, Noor Haddad'}).click();

  await expect(page.getByRole('button', {name: 'Check in, Noor Haddad'})).toBeVisible();
  expect(await db.query('SELECT status FROM tickets')).toEqual([{status: 'confirmed'}]);
});
