import {captureScreen} from '../support/captureScreen';
import {goOffline} from '../support/device';
import {test} from '../support/fixtures';
import {holdRequests} from '../support/routes';
import {findEvent, findUser} from '../support/seed';

const SUMMIT_TITLE = 'Annual Finance Summit';

async function openEvent({db, openApp}, userName, eventTitle, subpath = 'view') {
  const event = await findEvent(db, eventTitle);
  return openApp(await findUser(db, userName), {path: `/events/${event.id}/${subpath}`});
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('event list in each state', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'));
  const releaseRequests = await holdRequests(page, '/events');
  await page.getByRole('tab', {name: 'Events'}).click();
  await captureScreen(page, 'events/list-loading', {isLoading: true});

  releaseRequests();
  await captureScreen(page, 'events/list');

  await page.getByRole('searchbox').fill('golf');
  await page.getByText('No matching events').waitFor();
  await captureScreen(page, 'events/list-no-matches');

  await page.getByRole('button', {name: 'Past events'}).click();
  await page.getByRole('button', {name: 'Treasury Masterclass'}).waitFor();
  await captureScreen(page, 'events/past');
});

test('event detail and its tabs', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Noor Haddad', SUMMIT_TITLE);
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'events/detail');

  for (const tabName of ['Agenda', 'Speakers', 'Presentations']) {
    await page.getByRole('tab', {name: tabName}).click();
    await scrollToTop(page.getByText('Early bird'));
    await captureScreen(page, `events/detail-${tabName.toLowerCase()}`);
  }
});

test('event detail while loading', async ({db, openApp}) => {
  const event = await findEvent(db, SUMMIT_TITLE);
  const page = await openApp(await findUser(db, 'Noor Haddad'), {
    path: `/events/${event.id}/view`,
    beforeLaunch: newPage => holdRequests(newPage, '/events/*'),
  });
  await captureScreen(page, 'events/detail-loading', {isLoading: true});
});

test('downloaded event, offline', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Amara Okafor', SUMMIT_TITLE);
  await page.getByRole('button', {name: 'Download for offline'}).click();
  await page.getByText('Available offline').waitFor();
  await captureScreen(page, 'events/detail-registered');

  await goOffline(page);
  await captureScreen(page, 'events/detail-offline');
});

for (const [stateName, userName, eventTitle] of [
  ['sold-out', 'Noor Haddad', 'CFO Dinner'],
  ['ended', 'Amara Okafor', 'Treasury Masterclass'],
  ['cancelled', 'Noor Haddad', 'Early Careers Night'],
  ['draft', 'Grace Lindqvist', 'Finance Technology Forum'],
]) {
  test(`${stateName} event`, async ({db, openApp}) => {
    await db.query("UPDATE events SET cancelled_at = now() WHERE title = 'Early Careers Night'");
    const page = await openEvent({db, openApp}, userName, eventTitle);
    await page.getByRole('heading', {name: eventTitle}).waitFor();
    await captureScreen(page, `events/detail-${stateName}`);
  });
}

test('session, presentation and speaker', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Amara Okafor', SUMMIT_TITLE, 'my-agenda');
  await page.getByText('Overlaps').waitFor();
  await captureScreen(page, 'events/my-agenda');

  await page.getByText('Where rates go next').click();
  await captureScreen(page, 'events/session');

  await page.getByRole('button', {name: 'PDF'}).click();
  await page.getByRole('img', {name: 'Page 1'}).waitFor();
  await captureScreen(page, 'events/presentation');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Helen Varga'}).click();
  await captureScreen(page, 'events/speaker');
});

test('my agenda during an event', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Tomás Reyes', 'Tax Update Briefing', 'my-agenda');
  await page.getByRole('button', {name: 'Slides'}).waitFor();
  await captureScreen(page, 'events/my-agenda-now');
});

test('my agenda without stars', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Noor Haddad', SUMMIT_TITLE, 'my-agenda');
  await page.getByText('No starred sessions').waitFor();
  await captureScreen(page, 'events/my-agenda-empty');
});

test('event that the user cannot see', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Noor Haddad', 'Finance Technology Forum');
  await page.getByText('Not found').waitFor();
  await captureScreen(page, 'events/detail-not-found');
});
