import ICAL from 'ical.js';

import {getDeviceLog, goOffline, goOnline, launchApp, scanQrCode} from './support/device';
import {createAttendee, createConnection, createMember} from './support/factories';
import {expect, test} from './support/fixtures';

const getCardQrCode = page => page.getByRole('img', {name: 'Business card QR code'});

async function scanAndReturn(scannerPage, cardPage, name) {
  await scannerPage.getByRole('button', {name: 'Scan a card'}).click();
  await scanQrCode(scannerPage, getCardQrCode(cardPage));
  await scannerPage.getByRole('heading', {name}).waitFor();
  await scannerPage.getByRole('button', {name: 'Back'}).click();
}

test('acceptance check 7: two scans of a card create one connection, for the scanner only', async ({
  db,
  openApp,
}) => {
  const scanner = await createAttendee(db);
  const cardOwner = await createMember(db);
  const cardPage = await openApp(cardOwner, {path: '/me/card'});
  const page = await openApp(scanner);
  await page.getByRole('tab', {name: 'Network'}).click();

  await scanAndReturn(page, cardPage, cardOwner.name);
  await scanAndReturn(page, cardPage, cardOwner.name);

  await expect(page.getByRole('button', {name: cardOwner.name, exact: true})).toHaveCount(1);
  expect(await db.query('SELECT owner_id FROM connections')).toEqual([{ownerId: scanner.id}]);
});

test('a card scanned offline becomes a contact after a restart and reconnection', async ({
  db,
  openApp,
}) => {
  const cardOwner = await createMember(db);
  const cardPage = await openApp(cardOwner, {path: '/me/card'});
  const page = await openApp(await createAttendee(db), {path: '/scan-card'});
  await page.getByText('Point at their QR code').waitFor();
  await goOffline(page);

  await scanQrCode(page, getCardQrCode(cardPage));
  await page.getByText('Card saved').waitFor();
  await launchApp(page);
  await page.getByRole('tab', {name: 'Network'}).click();
  await goOnline(page);

  await expect(page.getByRole('button', {name: cardOwner.name})).toBeVisible();
});

test('a card link survives a cold start and sign-in', async ({
  db,
  openApp,
  createApiClient,
  inbox,
}) => {
  const cardOwner = await createMember(db);
  const {email} = await createAttendee(db);
  const page = await openApp(null, {path: `/cards/${cardOwner.cardToken}`});
  await page.getByRole('button', {name: 'Sign in', exact: true}).waitFor();
  const apiClient = await createApiClient(null);
  await apiClient.post('/auth/link', {email});
  const mail = await inbox.waitForMail(email, /./);

  await launchApp(page, {path: mail.text.match(/\/auth\/link\/[\w-]+/)[0]});

  await expect(page.getByRole('button', {name: cardOwner.email})).toBeVisible();
});

test('ical.js reads the profile text from the public page’s vCard', async ({
  db,
  page,
  request,
  server,
}) => {
  const user = await createMember(db, {
    name: 'Zoë O’Brien, CPA',
    title: 'Head of Tax; EMEA \\ APAC',
    company: 'Larch; Sons, & 田中',
    phone: '+1 (202) 555-0142, ext. 7',
    bio: `First line\nEND:VCARD\n${'é😀'.repeat(60)}`,
  });
  await page.goto(`${server.url}/cards/${user.cardToken}`);

  const path = await page.getByRole('link', {name: 'Save to contacts'}).getAttribute('href');
  const vcard = ICAL.Component.fromString(await (await request.get(path)).text());

  const values = ['fn', 'title', 'org', 'email', 'tel', 'note'].map(name =>
    vcard.getFirstPropertyValue(name),
  );
  expect(values).toEqual([user.name, user.title, user.company, user.email, user.phone, user.bio]);
});

test('ical.js reads notes and tags from the exported contacts', async ({db, openApp}) => {
  const owner = await createMember(db);
  const connection = await createConnection(db, owner, await createAttendee(db), {
    notes: 'Lunch, then a call;\nsend C:\\new',
    tags: ['tax, audit', 'a;b'],
  });
  const page = await openApp(owner);
  await page.getByRole('tab', {name: 'Network'}).click();

  await page.getByRole('button', {name: 'Export'}).click();
  await page.getByRole('button', {name: 'vCard'}).click();

  await expect.poll(async () => (await getDeviceLog(page)).sharedFiles).toHaveLength(1);
  const vcard = ICAL.Component.fromString((await getDeviceLog(page)).sharedFiles[0].text);
  expect(vcard.getFirstPropertyValue('note')).toBe(connection.notes);
  expect(vcard.getFirstProperty('categories').getValues()).toEqual(connection.tags);
});
