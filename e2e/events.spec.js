import ICAL from 'ical.js';

import {createSession, uploadPdf} from './support/agenda';
import {getDeviceLog, goOffline, goOnline, launchApp} from './support/device';
import {
  createAttendee,
  createEvent,
  createStaff,
  createTicket,
  getInstantInDays,
} from './support/factories';
import {expect, test} from './support/fixtures';

const TYPED_TEXT = 'R&D; tax, "credits" \\n C:\\näive: 税務セミナー 🎉 '.repeat(3).trim();

function parseCalendarEntries(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map(component => {
    const {summary, description, location, startDate} = new ICAL.Event(component);
    return {summary, description, location, startsAt: startDate.toJSDate()};
  });
}

async function readSharedFile(page) {
  await expect.poll(async () => (await getDeviceLog(page)).sharedFiles).toHaveLength(1);
  return (await getDeviceLog(page)).sharedFiles[0].text;
}

async function openEventsTab(openApp, user) {
  const page = await openApp(user);
  await page.getByRole('tab', {name: 'Events'}).click();
  return page;
}

test('acceptance 2: an event tagged with an interest is recommended', async ({db, openApp}) => {
  await createEvent(db, {title: 'Finance Summit', tags: ['finance']});
  await createEvent(db, {title: 'Careers Night', tags: ['careers']});

  const page = await openEventsTab(openApp, await createAttendee(db, {interests: ['finance']}));

  await expect(page.getByRole('button', {name: 'Finance Summit'})).toContainText('Recommended');
  await expect(page.getByRole('button', {name: 'Careers Night'})).not.toContainText('Recommended');
});

test('a search and a tag narrow the event list together', async ({db, openApp}) => {
  await createEvent(db, {title: 'Résumé Night', tags: ['careers']});
  await createEvent(db, {title: 'Mentor Night', tags: ['careers']});
  await createEvent(db, {title: 'Resumed Audit Night', tags: ['audit']});
  const page = await openEventsTab(openApp, await createAttendee(db));

  await page.getByRole('radio', {name: 'Careers'}).click();
  await page.getByRole('searchbox').fill('resume');

  await expect(page.getByRole('button', {name: 'Night'})).toHaveText([/Résumé Night/]);
});

test('an ended event is under Past events', async ({db, openApp}) => {
  const event = await createEvent(db, {startsAt: getInstantInDays(-3)});
  const page = await openEventsTab(openApp, await createAttendee(db));

  await page.getByRole('button', {name: 'Past events', exact: true}).click();

  await expect(page.getByRole('button', {name: event.title})).toBeVisible();
});

test('“Browse the full agenda” scrolls the event to its sessions', async ({db, openApp}) => {
  const [attendee, event] = [await createAttendee(db), await createEvent(db)];
  await createTicket(db, attendee, event);
  const session = await createSession(db, event);
  const page = await openApp(attendee, {path: `/events/${event.id}/my-agenda`});

  await page.getByRole('button', {name: 'Browse the full agenda'}).click();

  await expect(page.getByRole('button', {name: `Star ${session.title}`})).toBeInViewport();
});

test('ical.js reads what staff typed from the calendar file', async ({db, openApp}) => {
  const startsAt = new Date('2099-03-18T13:00:00Z');
  const description = `${TYPED_TEXT}\n\n END:VEVENT\n\t${TYPED_TEXT}`;
  const event = await createEvent(db, {title: TYPED_TEXT, description, startsAt});
  const page = await openApp(await createAttendee(db), {path: `/events/${event.id}/view`});

  await page.getByRole('button', {name: 'Add to calendar'}).click();

  const location = `${event.venueName}, ${event.venueAddress}`;
  expect(parseCalendarEntries(await readSharedFile(page))).toEqual([
    {summary: TYPED_TEXT, description, location, startsAt},
  ]);
});

test('ical.js reads the starred sessions from the agenda export', async ({db, openApp}) => {
  const [user, event] = [await createAttendee(db), await createEvent(db)];
  const session = await createSession(db, event, {title: TYPED_TEXT});
  await db.insertRow('session_stars', {userId: user.id, sessionId: session.id});
  const page = await openApp(user, {path: `/events/${event.id}/my-agenda`});

  await page.getByRole('button', {name: 'Add to calendar'}).click();

  expect(parseCalendarEntries(await readSharedFile(page))).toMatchObject([{summary: TYPED_TEXT}]);
});

test('a star made offline reaches the server after a restart', async ({db, openApp}) => {
  const event = await createEvent(db);
  const session = await createSession(db, event);
  const page = await openApp(await createAttendee(db), {path: `/events/${event.id}/view`});
  await page.getByText(session.title).waitFor();
  await goOffline(page);
  await page.getByRole('button', {name: `Star ${session.title}`}).click();
  await page.getByRole('button', {name: `Unstar ${session.title}`}).waitFor();

  await launchApp(page);
  await goOnline(page);

  await expect
    .poll(() => db.query('SELECT session_id FROM session_stars'))
    .toEqual([{sessionId: session.id}]);
});

test('a downloaded PDF shows after an offline cold start', async ({
  createApiClient,
  db,
  openApp,
  page: blankPage,
}) => {
  const [user, event] = [await createAttendee(db), await createEvent(db)];
  await createTicket(db, user, event);
  const staffClient = await createApiClient(await createStaff(db));
  const presentation = await uploadPdf(blankPage, staffClient, await createSession(db, event));
  const page = await openApp(user, {path: `/events/${event.id}/view`});
  await page.getByRole('button', {name: 'Download for offline'}).click();
  await page.getByText('Available offline').waitFor();

  await goOffline(page);
  await launchApp(page, {path: `/events/${event.id}/presentations/${presentation.id}`});

  await expect(page.getByRole('img', {name: 'Page 1'})).toHaveJSProperty('naturalWidth', 1600);
});

test('an agenda of 500 sessions renders only the rows near the screen', async ({db, openApp}) => {
  const event = await createEvent(db);
  await db.query(
    `INSERT INTO agenda_sessions (event_id, title, starts_at, ends_at)
     SELECT id, 'Talk ' || number, starts_at, ends_at FROM events, generate_series(1, 500) number`,
  );

  const page = await openApp(await createAttendee(db), {path: `/events/${event.id}/view`});

  const rows = page.getByText(/^Talk \d+$/);
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(40);
});

test('the public page offers the calendar file without sign-in', async ({db, page}) => {
  const event = await createEvent(db);
  await page.goto(`/events/${event.id}/view`);
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('link', {name: 'Add to calendar'}).click();

  expect((await downloadPromise).suggestedFilename()).toBe('event.ics');
});
