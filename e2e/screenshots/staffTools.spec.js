import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {holdRequests} from '../support/routes';
import {findEvent, findUser} from '../support/seed';
import {chooseFile, createImageFile} from '../support/staffForms';

const STAFF_NAME = 'Grace Lindqvist';

async function openEvent({db, openApp}, title, pathSuffix = '') {
  const event = await findEvent(db, title);
  return openApp(await findUser(db, STAFF_NAME), {path: `/staff/events/${event.id}${pathSuffix}`});
}

async function scrollToTop(locator) {
  await locator.evaluate(element => element.scrollIntoView());
}

test('dashboard', async ({db, openApp}) => {
  let releaseRequests;
  const page = await openApp(await findUser(db, STAFF_NAME), {
    path: '/staff',
    beforeLaunch: async newPage => {
      releaseRequests = await holdRequests(newPage, '/staff/dashboard');
    },
  });
  await page.getByRole('button', {name: 'Payments'}).waitFor();
  await captureScreen(page, 'staff-tools/dashboard-loading', {isLoading: true});

  releaseRequests();
  await page.getByText('Active members').waitFor();
  await captureScreen(page, 'staff-tools/dashboard');

  await scrollToTop(page.getByRole('button', {name: 'Revenue in USD'}));
  await captureScreen(page, 'staff-tools/dashboard-revenue');

  await page.getByRole('button', {name: 'Create'}).click();
  await captureScreen(page, 'staff-tools/create-menu');
});

test('checklist and organization settings', async ({db, openApp}) => {
  await db.query('UPDATE organization SET payment_instructions = NULL, support_email = NULL');
  const page = await openApp(await findUser(db, STAFF_NAME), {path: '/staff'});
  await page.getByText('5 of 7 done').waitFor();
  await captureScreen(page, 'staff-tools/checklist');

  await page.getByRole('button', {name: 'Organization'}).click();
  await page.getByText('Name and region').waitFor();
  await captureScreen(page, 'staff-tools/organization');

  await page.getByText('Name and region').click();
  await page.getByText('New York, United States').waitFor();
  await captureScreen(page, 'staff-tools/organization-profile');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByText('Payment by invoice').click();
  await page.getByRole('textbox', {name: 'Payment instructions'}).waitFor();
  await captureScreen(page, 'staff-tools/organization-payments');
});

test('staff tools without the role', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/staff'});
  await page.getByText('Not allowed').waitFor();
  await captureScreen(page, 'staff-tools/not-allowed');
});

test('event list and draft', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, STAFF_NAME), {path: '/staff/events'});
  const draftRow = page.getByRole('button', {name: 'Finance Technology Forum'});
  await draftRow.waitFor();
  await captureScreen(page, 'staff-events/list');

  await draftRow.click();
  await page.getByRole('button', {name: 'Publish event'}).waitFor();
  await captureScreen(page, 'staff-events/draft');

  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name: 'Duplicate'}).click();
  await page.getByText('Duplicate event').waitFor();
  await captureScreen(page, 'staff-events/duplicate');
});

test('published event', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Annual Finance Summit');
  await page.getByText('Net revenue').waitFor();
  await captureScreen(page, 'staff-events/event');

  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name: 'Cancel event'}).click();
  await page.getByText('Cancel this event?').waitFor();
  await captureScreen(page, 'staff-events/cancel');

  await page.getByRole('button', {name: 'Keep the event'}).click();
  await page.getByRole('button', {name: 'Member pass'}).click();
  await page.getByLabel('Ticket name').waitFor();
  await captureScreen(page, 'staff-events/ticket-type');
});

test('event form', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Annual Finance Summit', '/edit');
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'staff-events/form');

  await page.getByLabel('Venue').fill('The Exchange');
  await scrollToTop(page.getByText('Venue', {exact: true}));
  await captureScreen(page, 'staff-events/form-changed-venue');
});

test('sessions and presentations', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Annual Finance Summit', '/sessions');
  const sessionRow = page.getByRole('button', {name: /^Where rates go next/});
  await sessionRow.waitFor();
  await captureScreen(page, 'staff-events/sessions');

  await sessionRow.click();
  await page.getByLabel('Room', {exact: true}).waitFor();
  await captureScreen(page, 'staff-events/session');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Presentations for Where rates go next'}).click();
  await page.getByText('PDF works best.').waitFor();
  await captureScreen(page, 'staff-events/presentations');

  await holdRequests(page, '/staff/sessions/*/presentations');
  await chooseFile(page, 'Choose a file', await createImageFile(page, 'Yield_curve.png'));
  await page.getByRole('button', {name: 'Upload'}).click();
  await page.getByRole('progressbar', {name: 'Upload progress'}).waitFor();
  await captureScreen(page, 'staff-events/presentation-upload');
});

test('speakers', async ({db, openApp}) => {
  const page = await openEvent({db, openApp}, 'Annual Finance Summit', '/speakers');
  const speakerRow = page.getByRole('button', {name: 'Helen Varga'});
  await speakerRow.waitFor();
  await captureScreen(page, 'staff-events/speakers');

  await speakerRow.click();
  await page.getByLabel('Biography').waitFor();
  await captureScreen(page, 'staff-events/speaker');
});
