import {
  createAttendee,
  createEvent,
  createStaff,
  createTicket,
  createTicketType,
} from './support/factories';
import {openLink} from './support/device';
import {expect, test} from './support/fixtures';

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

test('a door sale is cancelled, and its refund is marked returned', async ({db, openApp}) => {
  const event = await createEvent(db);
  await createTicketType(db, event);
  const page = await openApp(await createStaff(db), {path: `/staff/events/${event.id}/attendees`});
  await pressButton(page, 'Issue a ticket');
  await page.getByLabel('Full name').fill('Ben Adeyemi');
  await pressButton(page, 'Issue ticket');

  await pressButton(page, /Ben Adeyemi.*Expected/);
  await pressButton(page, 'Cancel and refund');
  await pressButton(page, 'Cancel ticket');
  await expect(page.getByRole('button', {name: /Ben Adeyemi.*Cancelled/})).toBeVisible();

  await openLink(page, 'lapel://staff/payments');
  await page.getByRole('tab', {name: 'To refund'}).click();
  await pressButton(page, 'Mark returned, Ben Adeyemi');
  await pressButton(page, 'Mark returned');
  await page.getByRole('tab', {name: 'Ledger'}).click();
  await expect(page.getByRole('button', {name: /−\$249\.00.*Refunded/})).toBeVisible();
});

test('marking an invoice received confirms its tickets', async ({db, openApp, createApiClient}) => {
  await db.query("UPDATE organization SET payment_instructions = 'Transfer to account 1234.'");
  const ticketType = await createTicketType(db, await createEvent(db, {allowsInvoice: true}));
  const client = await createApiClient(await createAttendee(db));
  const order = await client.post('/registrations', {ticketTypeId: ticketType.id, quantity: 1});
  const {invoice} = await client.post(`/registrations/${order.id}/invoice`);
  const page = await openApp(await createStaff(db), {path: '/staff/payments'});

  await page.getByRole('searchbox').fill(invoice.reference.toLowerCase());
  await pressButton(page, 'Mark received, Noor Haddad');
  await pressButton(page, 'Mark received');

  await expect(page.getByText('No open invoice matches')).toBeVisible();
  expect((await client.get(`/registrations/${order.id}`)).status).toBe('confirmed');
});

test('an announcement is mailed to a ticket holder', async ({db, openApp, inbox}) => {
  const event = await createEvent(db);
  const attendee = await createAttendee(db);
  await createTicket(db, attendee, event);
  const page = await openApp(await createStaff(db), {path: `/staff/events/${event.id}/attendees`});

  await pressButton(page, 'Announce or export');
  await pressButton(page, 'Send an announcement');
  await page.getByRole('textbox', {name: 'Subject'}).fill('Doors open at 8');
  await page.getByRole('textbox', {name: 'Message'}).fill('Use the north entrance.');
  await pressButton(page, 'Send to all attendees');

  const mail = await inbox.waitForMail(attendee.email, /Doors open at 8/);
  expect(mail.text).toContain('Use the north entrance.');
});
