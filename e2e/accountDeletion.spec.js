import {fillField, getButton, waitForChallenge} from './support/accounts';
import {getDeviceLog} from './support/device';
import {createAttendee, createConnection, createMember, PASSWORD} from './support/factories';
import {expect, test} from './support/fixtures';

test('a member downloads their data and deletes their account', async ({
  db,
  openApp,
  createApiClient,
}) => {
  const member = await createMember(db);
  const colleague = await createAttendee(db);
  await createConnection(db, colleague, member, {notes: 'Met at the summit'});
  const colleagueApi = await createApiClient(colleague);
  const page = await openApp(member, {path: '/settings'});

  await getButton(page, /Download my data/).click();
  await expect.poll(async () => (await getDeviceLog(page)).sharedFiles).toHaveLength(1);
  await getButton(page, 'Delete account').click();
  await page.getByRole('checkbox', {name: 'Also delete my messages and photos'}).click();
  await fillField(page, 'Current password', PASSWORD);
  await getButton(page, 'Delete my account').click();
  const deletionRequest = page.waitForRequest('**/me?erasesMessages=true');
  await getButton(page, 'Delete forever').click();

  await deletionRequest;
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await colleagueApi.get('/connections')).items).toMatchObject([
    {notes: 'Met at the summit', contact: {name: 'Deleted user'}},
  ]);
});

test('a person without the app deletes their account on the web', async ({
  db,
  inbox,
  page,
  server,
}) => {
  const {email} = await createMember(db);
  await page.goto(`${server.url}/delete-account`);

  await page.getByLabel('Your account’s email').fill(email);
  await getButton(page, 'Email me a code').click();
  const {code} = await waitForChallenge(inbox, email, /Confirm/);
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Delete forever').click();

  await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
  expect(await db.query('SELECT id FROM users WHERE email = $1', [email])).toEqual([]);
});
