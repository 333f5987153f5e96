import {captureScreen} from '../support/captureScreen';
import {goOffline} from '../support/device';
import {
  createAttendee,
  createConnection,
  createEvent,
  createTicketType,
  getInstantInDays,
} from '../support/factories';
import {test} from '../support/fixtures';
import {failRequests, holdRequests} from '../support/routes';
import {findUser} from '../support/seed';

test('home before an event, and offline', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'));
  await page.getByText('Your next event').waitFor();
  await captureScreen(page, 'home/next-event');

  await goOffline(page);
  await captureScreen(page, 'home/offline');
});

test('home during an event', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Tomás Reyes'));
  await page.getByText('Research credits that hold up').waitFor();
  await captureScreen(page, 'home/during-event');
});

test('home after an event', async ({db, openApp}) => {
  const user = await createAttendee(db, {interests: ['risk', 'finance']});
  const event = await createEvent(db, {
    title: 'Controllers’ Forum',
    startsAt: getInstantInDays(-2),
  });
  await createConnection(db, user, await findUser(db, 'Aiko Tanaka'), {metAtEventId: event.id});
  const page = await openApp(user);
  await page.getByText('Keep in touch').waitFor();
  await captureScreen(page, 'home/after-event');
});

test('home with a hold, an invoice and a waitlist offer', async ({
  createApiClient,
  db,
  openApp,
}) => {
  const user = await findUser(db, 'Noor Haddad');
  const client = await createApiClient(user);
  const ticketTypeIds = [];
  for (const [index, title] of ['Controllers’ Forum', 'Audit Day', 'Treasurers’ Lunch'].entries()) {
    const startsAt = getInstantInDays(20 + 7 * index);
    const event = await createEvent(db, {title, startsAt, allowsInvoice: true});
    ticketTypeIds.push((await createTicketType(db, event, {sold: 1})).id);
  }
  await client.post('/registrations', {ticketTypeId: ticketTypeIds[0], quantity: 2});
  const order = await client.post('/registrations', {ticketTypeId: ticketTypeIds[1], quantity: 1});
  await client.post(`/registrations/${order.id}/invoice`);
  await db.insertRow('waitlist_entries', {
    userId: user.id,
    ticketTypeId: ticketTypeIds[2],
    offerExpiresAt: getInstantInDays(1),
  });
  const page = await openApp(user);
  await page.getByText('Claim your seat').waitFor();
  await captureScreen(page, 'home/unpaid');
});

test('home of a new user', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Noor Haddad'));
  await page.getByText('No events yet').waitFor();
  await captureScreen(page, 'home/empty');
});

test('home while loading', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    beforeLaunch: newPage => holdRequests(newPage, '/home'),
  });
  await captureScreen(page, 'home/loading', {isLoading: true});
});

test('home after an error', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    beforeLaunch: newPage => failRequests(newPage, '/home'),
  });
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'home/error');
});
