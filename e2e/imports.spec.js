import {getButton, getVisibleText} from './support/accounts';
import {getDeviceLog} from './support/device';
import {createEvent, createMember, createStaff} from './support/factories';
import {expect, test} from './support/fixtures';
import {createCsvFile} from './support/imports';
import {chooseFile} from './support/staffForms';

test('staff map a column and choose the date order before importing', async ({db, openApp}) => {
  const lines = ['Name;Courriel;Expires', 'Zoë Martin;zoe@example.org;01/04/2041'];
  const page = await openApp(await createStaff(db), {path: '/staff/members'});
  await getButton(page, 'Import or export').click();
  await getButton(page, 'Import members').click();

  await chooseFile(page, 'Choose a file', createCsvFile('membres.csv', lines));
  await getButton(page, 'Choose columns').click();
  await getButton(page, /^Email,/).click();
  await page.getByRole('radio', {name: 'Courriel'}).click();
  await getButton(page, 'Apply').click();
  await page.getByRole('radio', {name: 'Day first'}).click();
  await getButton(page, 'Import 1 member').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /Zoë Martin/)).toBeVisible();
  expect(await db.query('SELECT expiry_date FROM memberships')).toEqual([
    {expiryDate: '2041-04-01'},
  ]);
});

test('the member export has nothing new to import', async ({db, openApp}) => {
  await createMember(db);
  const page = await openApp(await createStaff(db), {path: '/staff/members'});
  const getSharedText = async () => (await getDeviceLog(page)).sharedFiles[0]?.text;
  await getButton(page, 'Import or export').click();
  await getButton(page, 'Export all as CSV').click();
  await expect.poll(getSharedText).toBeTruthy();

  await getButton(page, 'Import or export').click();
  await getButton(page, 'Import members').click();
  await chooseFile(page, 'Choose a file', createCsvFile('members.csv', [await getSharedText()]));

  await expect(getVisibleText(page, '2 unchanged')).toBeVisible();
  await expect(getVisibleText(page, 'Already up to date.')).toBeVisible();
});

test('an imported session appears in the session list', async ({db, openApp}) => {
  const lines = [
    'Title,Date,Start,End,Speakers',
    'Opening keynote,2041-03-18,9am,10am,Helen Varga',
  ];
  const event = await createEvent(db);
  const page = await openApp(await createStaff(db), {path: `/staff/events/${event.id}/sessions`});

  await getButton(page, /^Import/).click();
  await chooseFile(page, 'Choose a file', createCsvFile('agenda.csv', lines));
  await getButton(page, 'Import 1 session').click();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Opening keynote')).toBeVisible();
});
