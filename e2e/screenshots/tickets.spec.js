import {captureScreen} from '../support/captureScreen';
import {goOffline, openLink} from '../support/device';
import {test} from '../support/fixtures';
import {DECLINED_CARD, payByCard, TIMEOUT_CARD} from '../support/payment';
import {findEvent, findUser} from '../support/seed';

const SUMMIT = 'Annual Finance Summit';
const WORKSHOP = 'Sustainable Audit Workshop';

async function openEventScreen({db, openApp}, userName, eventTitle, screenPath) {
  const event = await findEvent(db, eventTitle);
  return openApp(await findUser(db, userName), {path: `/events/${event.id}/${screenPath}`});
}

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, `tickets/${name}`);
}

test('registration, declined payment and invoice', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Amara Okafor', WORKSHOP, 'register');
  await captureWithText(page, 'Quantity', 'register');

  await pressButton(page, 'Increase quantity');
  await page.getByLabel('Name for seat 2').fill('Jonas Weber');
  await pressButton(page, 'Continue to payment');
  await payByCard(page, DECLINED_CARD);
  await captureWithText(page, 'Your card was declined.', 'payment-declined');

  await pressButton(page, 'Pay by invoice');
  await captureWithText(page, 'How to pay', 'invoice');

  await openLink(page, 'lapel://tickets');
  await captureWithText(page, '2 tickets', 'my-tickets');
});

test('payment with an unknown outcome', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Amara Okafor', WORKSHOP, 'register');
  await pressButton(page, 'Continue to payment');
  await payByCard(page, TIMEOUT_CARD);
  await page.getByText('You won’t be charged twice.').waitFor();
  await pressButton(page, 'Close');
  await captureWithText(page, 'This can take a few minutes.', 'payment-pending');
});

test('member-only ticket, waitlist and offer', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Noor Haddad', SUMMIT, 'register');
  await page.getByRole('radio', {name: /Member pass/}).click();
  await captureWithText(page, 'Join or renew', 'members-only');

  await page.getByRole('radio', {name: /Early bird/}).click();
  await pressButton(page, 'Join waitlist');
  await captureWithText(page, 'Leave waitlist', 'waitlist');

  await db.query("UPDATE waitlist_entries SET offer_expires_at = now() + interval '1 day'");
  await page.reload();
  await captureWithText(page, 'It’s held for you', 'waitlist-offer');
});

test('ticket, its options and its receipt', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Amara Okafor', SUMMIT, 'ticket');
  await captureWithText(page, 'Confirmed', 'ticket');

  await pressButton(page, 'Ticket options');
  await captureWithText(page, 'Transfer ticket', 'ticket-options');

  await pressButton(page, 'Transfer ticket');
  await captureWithText(page, 'Their email', 'transfer');

  await pressButton(page, 'Close');
  await pressButton(page, 'Ticket options');
  await pressButton(page, 'Cancel ticket');
  await captureWithText(page, 'Cancel this ticket?', 'cancellation');

  await pressButton(page, 'Keep ticket');
  await pressButton(page, 'Ticket options');
  await pressButton(page, 'View receipt');
  await captureWithText(page, 'Paid by', 'receipt');
});

test('offline ticket', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Jonas Weber', SUMMIT, 'ticket');
  await page.getByText('Confirmed').waitFor();
  await goOffline(page);
  await captureWithText(page, 'still works at the door', 'ticket-offline');
});

test('past ticket with a long name', async ({db, openApp}) => {
  const longName = 'Dr. Maria-Alexandra Konstantinopoulou-Featherstonehaugh III';
  await db.query("UPDATE tickets SET holder_name = $1 WHERE holder_name = 'Amara Okafor'", [
    longName,
  ]);
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/tickets'});
  await page.getByRole('tab', {name: 'Past'}).click();
  await captureWithText(page, 'Treasury Masterclass', 'my-tickets-past');

  await page.getByRole('button', {name: 'Treasury Masterclass'}).click();
  await captureWithText(page, longName, 'ticket-past');
});

test('no tickets', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Noor Haddad'), {path: '/tickets'});
  await captureWithText(page, 'No upcoming tickets', 'my-tickets-empty');
});

test('seat hold and its expiry', async ({db, openApp}) => {
  const page = await openEventScreen({db, openApp}, 'Amara Okafor', WORKSHOP, 'register');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, 'Close');
  await captureWithText(page, 'Resume payment', 'hold');

  await db.query(
    "UPDATE registrations SET hold_expires_at = now() WHERE status = 'pending_payment'",
  );
  await captureWithText(page, 'Your hold ended.', 'hold-ended');
});

test('registration while offline', async ({db, openApp}) => {
  const page = await openEventScreen(
    {db, openApp},
    'Noor Haddad',
    'Early Careers Night',
    'register',
  );
  await page.getByText('Confirm registration').waitFor();
  await goOffline(page);
  await captureWithText(page, 'Reconnect to register', 'register-offline');
});
