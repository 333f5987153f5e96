import {captureScreen} from '../support/captureScreen';
import {goOffline, openLink, scanQrCode} from '../support/device';
import {test} from '../support/fixtures';
import {failRequests, holdRequests} from '../support/routes';
import {findEvent, findUser} from '../support/seed';

const pressButton = (page, name) => page.getByRole('button', {name}).first().click();
const selectTab = (page, name) => page.getByRole('tab', {name}).click();

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, `network/${name}`);
}

test('contact list and contact detail', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    permissions: {contacts: 'denied'},
  });
  await selectTab(page, 'Network');
  await captureWithText(page, 'Aiko Tanaka', 'contacts');

  await pressButton(page, 'Export');
  await captureWithText(page, 'Export all contacts', 'contacts-export');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Tomás Reyes');
  await captureWithText(page, 'Only you see these', 'contact');

  await pressButton(page, 'Met at');
  await captureWithText(page, 'Somewhere else', 'contact-met-at');

  await page.getByRole('radio', {checked: true}).click();
  await pressButton(page, 'More options');
  await captureWithText(page, 'Delete contact', 'contact-menu');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save to phone');
  await captureWithText(page, 'Contacts access is off', 'contact-denied');

  await pressButton(page, 'Edit tags');
  await captureWithText(page, 'Only you see your tags', 'contact-tags');

  await pressButton(page, 'Done');
  await pressButton(page, 'Follow up');
  await captureWithText(page, 'In a week', 'contact-follow-up');
});

test('contacts with a long name and a deleted account', async ({db, openApp}) => {
  await db.query(
    `UPDATE users SET deleted_at = now(), name = 'Deleted user', photo_image_id = NULL,
       title = NULL, company = NULL, bio = NULL, interests = '{}'
     WHERE name = 'Dev Malhotra'`,
  );
  const page = await openApp(await findUser(db, 'Amara Okafor'));
  await selectTab(page, 'Network');
  await pressButton(page, 'Deleted user');
  await captureWithText(page, 'deleted their account', 'contact-deleted');

  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('maria');
  await pressButton(page, 'Maria Guadalupe');
  await captureWithText(page, 'Only you see these', 'contact-long-name');
});

test('directory and profile', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Tomás Reyes'));
  await selectTab(page, 'Network');
  await selectTab(page, 'Directory');
  await captureWithText(page, 'Aiko Tanaka', 'directory');

  await page.getByRole('searchbox').fill('xq');
  await captureWithText(page, 'No one matches', 'directory-no-matches');

  await page.getByRole('searchbox').fill('maria');
  await pressButton(page, 'Maria Guadalupe');
  await captureWithText(page, 'About', 'profile-long-name');

  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('');
  await pressButton(page, 'Aiko Tanaka');
  await captureWithText(page, 'Email and phone are private', 'profile');
});

test('network of a new attendee', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Noor Haddad'), {permissions: {camera: 'denied'}});
  await selectTab(page, 'Network');
  await captureWithText(page, 'No contacts yet', 'contacts-empty');

  await selectTab(page, 'Directory');
  await captureWithText(page, 'The directory is for members', 'directory-non-member');

  await pressButton(page, 'Scan a card');
  await captureWithText(page, 'Camera access is off', 'scanner-denied');
});

test('my card and scanner', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/me/card'});
  await captureWithText(page, 'Copy link', 'my-card');

  await pressButton(page, 'Scan a card');
  await captureWithText(page, 'Point at their QR code', 'scanner');

  const cardPage = await openApp(await findUser(db, 'Helen Varga'), {path: '/membership'});
  await cardPage.getByLabel('Membership QR code').click();
  await scanQrCode(page, cardPage.getByLabel('Enlarged membership QR code'));
  await captureWithText(page, 'That’s a membership card', 'scanner-wrong-code');

  await pressButton(page, 'Show my card');
  await goOffline(page);
  await captureWithText(page, 'Copy link', 'my-card-offline');

  await openLink(page, 'lapel://cards/0123456789abcdef');
  await captureWithText(page, 'Card saved', 'card-link-offline');
});

test('my card with long details, offline', async ({db, openApp}) => {
  const [user] = await db.query(
    `UPDATE users SET email = 'maria.fernandez.de.cordoba@commonwealth.example.org'
     WHERE name LIKE 'Maria Guadalupe%' RETURNING id`,
  );
  const page = await openApp(user, {path: '/me/card'});
  await page.getByText('Copy link').waitFor();
  await goOffline(page);
  await captureWithText(page, 'Offline', 'my-card-long-name');
});

test('loading and error', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    beforeLaunch: newPage => failRequests(newPage, '/connections'),
  });
  await selectTab(page, 'Network');
  await captureWithText(page, 'Retry', 'contacts-error');

  await holdRequests(page, '/directory');
  await selectTab(page, 'Directory');
  await captureScreen(page, 'network/directory-loading', {isLoading: true});
});

test('attendee list and people met', async ({db, openApp}) => {
  const summit = await findEvent(db, 'Annual Finance Summit');
  const masterclass = await findEvent(db, 'Treasury Masterclass');
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    path: `/events/${summit.id}/attendees`,
  });
  await captureWithText(page, 'In common', 'attendees');

  await openLink(page, `lapel://events/${masterclass.id}/contacts`);
  await captureWithText(page, 'while you still remember', 'event-contacts');
});
