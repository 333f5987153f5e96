import {goOffline, launchApp, waitForSocket} from './support/device';
import {
  createAttendee,
  createEvent,
  createStaff,
  createTicket,
  createTicketType,
  getInstantInDays,
} from './support/factories';
import {expect, test} from './support/fixtures';
import {scaleText} from './support/pageScripts';
import {APPROVED_CARD, DECLINED_CARD, payByCard} from './support/payment';

function getQrCode(page) {
  return page.getByRole('img', {name: /^Ticket QR code/});
}

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

async function startPayment(openApp, buyer, event) {
  const page = await openApp(buyer, {path: `/events/${event.id}/view`});
  await pressButton(page, 'Register');
  await pressButton(page, 'Continue to payment');
  return page;
}

test('acceptance 3: paid registration shows the ticket, and the last seat sells out', async ({
  db,
  openApp,
}) => {
  const event = await createEvent(db);
  await createTicketType(db, event, {capacity: 1});
  const page = await startPayment(openApp, await createAttendee(db), event);

  await payByCard(page, APPROVED_CARD);

  await expect(getQrCode(page)).toBeVisible();
  const otherPage = await openApp(await createAttendee(db), {path: `/events/${event.id}/view`});
  await expect(otherPage.getByText('Sold out').filter({visible: true}).first()).toBeVisible();
});

test('acceptance 4: a declined payment keeps the hold, which frees its seat after 15 minutes', async ({
  db,
  openApp,
  createApiClient,
}) => {
  const event = await createEvent(db);
  const ticketType = await createTicketType(db, event, {capacity: 1});
  const page = await startPayment(openApp, await createAttendee(db), event);

  await payByCard(page, DECLINED_CARD);

  await expect(page.getByText('Your card was declined.')).toBeVisible();
  expect(await db.query('SELECT status FROM registrations')).toEqual([{status: 'pending_payment'}]);

  await db.query("UPDATE registrations SET hold_expires_at = hold_expires_at - interval '15 min'");

  const otherClient = await createApiClient(await createAttendee(db));
  await otherClient.post('/registrations', {ticketTypeId: ticketType.id, quantity: 1});
  await expect(page.getByText('Your hold ended.')).toBeVisible();
});

test('a new ticket shows after an offline cold start', async ({db, openApp}) => {
  const event = await createEvent(db);
  await createTicketType(db, event, {priceCents: 0});
  const page = await openApp(await createAttendee(db), {path: `/events/${event.id}/register`});
  await page.getByRole('switch', {name: /attendee list/}).click();
  await pressButton(page, 'Confirm registration');
  await getQrCode(page).waitFor();

  await goOffline(page);
  await launchApp(page, {path: `/events/${event.id}/ticket`});

  await expect(getQrCode(page)).toBeVisible();
});

test('the QR code needs no scroll on a small phone with large text', async ({db, openApp}) => {
  const holder = await createAttendee(db, {name: 'Wolfeschlegel '.repeat(4)});
  const event = await createEvent(db, {title: 'Annual Summit '.repeat(8)});
  await createTicket(db, holder, event);
  const page = await openApp(holder, {path: `/events/${event.id}/ticket`});
  await getQrCode(page).waitFor();

  await page.setViewportSize({width: 320, height: 568});
  await page.evaluate(() => window.lapelDevice.setFontScale(2));
  await goOffline(page);
  await page.getByText('still works at the door').waitFor();
  await page.evaluateHandle(scaleText, 2);

  await expect(getQrCode(page)).toBeInViewport({ratio: 1});
});

test('an order that staff marked as paid does not reopen', async ({
  createApiClient,
  db,
  openApp,
}) => {
  const event = await createEvent(db);
  await createTicketType(db, event);
  const page = await startPayment(openApp, await createAttendee(db), event);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  const [{id: purchaseId}] = await db.query('SELECT id FROM registrations');
  const staffClient = await createApiClient(await createStaff(db));
  await waitForSocket(page);
  await staffClient.post('/staff/payments', {purchaseType: 'registration', purchaseId});

  await pressButton(page, 'Show ticket');
  await pressButton(page, 'Ticket options');
  await pressButton(page, 'Buy more tickets');

  await expect(page.getByText('You already have a ticket.')).toBeVisible();
});

test('Registration leads a ticket holder to their ticket', async ({db, openApp}) => {
  const [holder, event] = [await createAttendee(db), await createEvent(db)];
  await createTicketType(db, event);
  await createTicket(db, holder, event);
  const page = await openApp(holder, {path: `/events/${event.id}/register`});
  await page.getByText('You already have a ticket.').waitFor();

  await pressButton(page, 'Show ticket');

  await expect(getQrCode(page)).toBeVisible();
});

test('a transferred ticket moves to the other account', async ({db, openApp}) => {
  const [holder, recipient] = [await createAttendee(db), await createAttendee(db)];
  const event = await createEvent(db);
  await createTicket(db, holder, event);
  const page = await openApp(holder, {path: `/events/${event.id}/ticket`});

  await pressButton(page, 'Ticket options');
  await pressButton(page, 'Transfer ticket');
  await page.getByLabel('Their name').fill(recipient.name);
  await page.getByLabel('Their email').fill(recipient.email);
  await pressButton(page, 'Send ticket');

  await expect(page.getByText('No ticket for this event')).toBeVisible();
  const recipientPage = await openApp(recipient, {path: `/events/${event.id}/ticket`});
  await expect(getQrCode(recipientPage)).toBeVisible();
});

test('cancelling a guest’s seat refunds that seat only', async ({db, openApp}) => {
  const event = await createEvent(db, {refundDeadline: getInstantInDays(1)});
  await createTicketType(db, event, {priceCents: 4500});
  const page = await openApp(await createAttendee(db), {path: `/events/${event.id}/register`});
  await pressButton(page, 'Increase quantity');
  await page.getByLabel('Name for seat 2').fill('Ben Adeyemi');
  await pressButton(page, 'Continue to payment');
  await payByCard(page, APPROVED_CARD);
  await pressButton(page, 'Next ticket');
  await page.getByText('Ticket 2 of 2').waitFor();

  await pressButton(page, 'Ticket options');
  await pressButton(page, 'Cancel ticket');
  await pressButton(page, 'Cancel and refund');

  await expect(page.getByText('Ben Adeyemi')).toHaveCount(0);
  await expect(getQrCode(page)).toBeInViewport();
  expect(await db.query('SELECT amount_cents FROM refunds')).toEqual([{amountCents: 4500}]);
});
