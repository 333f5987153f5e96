import {goOffline, goOnline, launchApp} from './support/device';
import {
  createAttendee,
  createConnection,
  createEvent,
  createMember,
  createTicket,
} from './support/factories';
import {expect, test} from './support/fixtures';

test('a member finds a colleague in the directory and connects', async ({db, openApp}) => {
  await createMember(db, {name: 'Tomás Reyes'});
  const page = await openApp(await createMember(db));
  await page.getByRole('tab', {name: 'Network'}).click();
  await page.getByRole('tab', {name: 'Directory'}).click();

  await page.getByRole('searchbox').fill('tomas');
  await page.getByRole('button', {name: 'Tomás Reyes'}).click();
  await page.getByRole('button', {name: 'Connect'}).click();

  await expect(page.getByRole('button', {name: 'View contact'})).toBeVisible();
});

test('notes typed offline reach the server after a restart', async ({db, openApp}) => {
  const owner = await createMember(db);
  const contact = await createAttendee(db);
  await createConnection(db, owner, contact);
  const page = await openApp(owner);
  await page.getByRole('tab', {name: 'Network'}).click();
  await page.getByRole('button', {name: contact.name}).waitFor();
  await goOffline(page);

  await page.getByRole('button', {name: contact.name}).click();
  await page.getByRole('textbox', {name: 'Notes'}).fill('Send the hedging policy');
  await page.getByRole('button', {name: 'Back'}).click();
  await launchApp(page);
  await goOnline(page);

  await expect
    .poll(() => db.query('SELECT notes FROM connections'))
    .toEqual([{notes: 'Send the hedging policy'}]);
});

test('a registrant connects with an attendee who opted in', async ({db, openApp}) => {
  const event = await createEvent(db);
  const attendee = await createAttendee(db);
  const viewer = await createMember(db);
  await createTicket(db, attendee, event);
  await createTicket(db, viewer, event);
  const path = `/events/${event.id}/attendees`;
  const attendeePage = await openApp(attendee, {path});

  await attendeePage.getByRole('switch', {name: 'Show me on this list'}).click();
  await attendeePage.getByRole('switch', {checked: true}).waitFor();
  const page = await openApp(viewer, {path});
  await page.getByRole('button', {name: `Connect with ${attendee.name}`}).click();

  await expect(page.getByRole('radio', {name: 'My contacts · 1'})).toBeVisible();
});
