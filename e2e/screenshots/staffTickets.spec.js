import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findEvent, findUser} from '../support/seed';

const STAFF_NAME = 'Grace Lindqvist';

const pressButton = (page, name) => page.getByRole('button', {name}).click();

test('attendees, cancellation, issuing and announcement', async ({db, openApp}) => {
  const event = await findEvent(db, 'Annual Finance Summit');
  const path = `/staff/events/${event.id}/attendees`;
  const page = await openApp(await findUser(db, STAFF_NAME), {path});
  await page.getByRole('button', {name: 'Amara Okafor'}).waitFor();
  await captureScreen(page, 'staff-tickets/attendees');

  await pressButton(page, 'Amara Okafor');
  await captureScreen(page, 'staff-tickets/attendee');

  await pressButton(page, 'Cancel and refund');
  await page.getByText('Cancel this ticket?').waitFor();
  await captureScreen(page, 'staff-tickets/cancellation');

  await pressButton(page, 'Keep the ticket');
  await pressButton(page, 'Issue a ticket');
  await page.getByLabel('Full name').waitFor();
  await captureScreen(page, 'staff-tickets/issue');

  await pressButton(page, 'Back');
  await pressButton(page, 'Announce or export');
  await pressButton(page, 'Send an announcement');
  await page.getByLabel('Subject').waitFor();
  await captureScreen(page, 'staff-tickets/announcement');
});

test('invoices, manual refunds and ledger', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, STAFF_NAME), {path: '/staff/payments'});
  await page.getByText('Priya Nair').waitFor();
  await captureScreen(page, 'staff-tickets/invoices');

  await pressButton(page, 'Mark received, Priya Nair');
  await page.getByText('Received $349.00?').waitFor();
  await captureScreen(page, 'staff-tickets/mark-received');

  await pressButton(page, 'Cancel');
  await page.getByRole('tab', {name: 'To refund'}).click();
  await page.getByText('Nothing to refund').waitFor();
  await captureScreen(page, 'staff-tickets/refunds-empty');

  await page.getByRole('tab', {name: 'Ledger'}).click();
  await page
    .getByText(/· Card/)
    .first()
    .waitFor();
  await captureScreen(page, 'staff-tickets/ledger');

  await page.getByRole('searchbox').fill('T-4XK9');
  await page.getByText('No payment matches').waitFor();
  await captureScreen(page, 'staff-tickets/ledger-no-match');
});
