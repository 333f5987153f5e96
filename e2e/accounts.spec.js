import {
  fillField,
  getButton,
  getVisibleText,
  openMeTab,
  signIn,
  waitForChallenge,
} from './support/accounts';
import {goOffline, goOnline, launchApp, openLink} from './support/device';
import {createAttendee, PASSWORD} from './support/factories';
import {expect, test} from './support/fixtures';

const NEW_EMAIL = 'ines.duarte@example.org';
const NEW_PASSWORD = 'a different password';

test('acceptance check 1: sign-up leads to an empty Home, and Me shows the profile', async ({
  db,
  openApp,
}) => {
  const textsByLabel = {
    Name: 'Inês Duarte',
    'Job title': 'Controller',
    Company: 'Keel Bank',
    Bio: 'Closes the books in three days.',
    Phone: '+1 202 555 0188',
  };
  await db.query('UPDATE organization SET interest_tags = $1', [['treasury', 'risk']]);
  const page = await openApp(null);

  await getButton(page, /Create an account/).click();
  await fillField(page, 'Email', NEW_EMAIL);
  await fillField(page, 'Password', NEW_PASSWORD);
  await page.getByRole('checkbox', {name: /I agree/}).click();
  await getButton(page, 'Create account').click();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(page, label, text);
  }
  await page.getByRole('checkbox', {name: 'Treasury'}).click();
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'No events yet — browse upcoming events.')).toBeVisible();
  await openMeTab(page);
  for (const text of [...Object.values(textsByLabel), NEW_EMAIL, 'Treasury']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('the landing page of a mailed link starts the app signed in', async ({
  db,
  inbox,
  openApp,
  page: browserPage,
}) => {
  const user = await createAttendee(db);
  const page = await openApp(null);
  await fillField(page, 'Email', user.email);
  await getButton(page, 'Email me a sign-in link').click();
  const {url} = await waitForChallenge(inbox, user.email, /sign-in link/);

  await browserPage.goto(url);
  const appUrl = await browserPage.getByRole('link', {name: 'Open Lapel'}).getAttribute('href');
  await launchApp(page, {path: appUrl.replace('lapel://', '')});

  await openMeTab(page);
  await expect(getVisibleText(page, user.email)).toBeVisible();
});

test('a mailed code creates the account of a new address', async ({inbox, openApp}) => {
  const page = await openApp(null);
  await fillField(page, 'Email', NEW_EMAIL);
  await getButton(page, 'Email me a sign-in link').click();
  const {code} = await waitForChallenge(inbox, NEW_EMAIL, /sign-in link/);

  await fillField(page, '6-digit code', code);

  await expect(page.getByRole('heading', {name: 'Your profile'})).toBeVisible();
});

test('a reset link sets a password that signs in', async ({db, inbox, openApp}) => {
  const user = await createAttendee(db);
  const page = await openApp(null);
  await fillField(page, 'Email', user.email);
  await getButton(page, 'Forgot password?').click();
  const {url} = await waitForChallenge(inbox, user.email, /Reset your password/);

  await openLink(page, url);
  await fillField(page, 'New password', NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await page.getByRole('tab', {name: 'Home'}).waitFor();

  const otherPage = await openApp(null);
  await signIn(otherPage, user.email, NEW_PASSWORD);
  await expect(otherPage.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('verifying the address activates an assigned staff role', async ({db, inbox, openApp}) => {
  const user = await createAttendee(db, {isEmailVerified: false, hasStaffRole: true});
  const page = await openApp(user);
  await openMeTab(page);
  await getButton(page, /Verify your email/).click();
  await getButton(page, 'Send a new code').click();
  const {code} = await waitForChallenge(inbox, user.email, /Verify your email/);

  await fillField(page, '6-digit code', code);
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Staff tools')).toBeVisible();
});

test('a new email address takes effect with its code', async ({db, inbox, openApp}) => {
  const page = await openApp(await createAttendee(db), {path: '/settings'});
  await getButton(page, /Change email/).click();
  await fillField(page, 'New email', NEW_EMAIL);
  await fillField(page, 'Current password', PASSWORD);
  await getButton(page, 'Send verification').click();
  const {code} = await waitForChallenge(inbox, NEW_EMAIL, /new email address/);

  await fillField(page, '6-digit code', code);
  await getButton(page, 'Done').click();

  await expect(getButton(page, /Change email/)).toContainText(NEW_EMAIL);
});

test('a photo from the library becomes the profile photo', async ({db, openApp}) => {
  const page = await openApp(await createAttendee(db));
  await openMeTab(page);
  await getButton(page, 'Edit profile').click();
  const photo = {name: 'me.png', mimeType: 'image/png', buffer: await page.screenshot()};
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');

  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(photo);

  await expect(getButton(page, 'Change photo').locator('img')).toHaveAttribute('src', /images/);
});

test('an offline sign-out revokes the session on reconnection', async ({db, openApp}) => {
  const page = await openApp(await createAttendee(db), {path: '/settings'});
  await getButton(page, 'Sign out').click();
  await goOffline(page);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await page.getByRole('heading', {name: 'Welcome back'}).waitFor();

  await goOnline(page);

  await expect.poll(() => db.query('SELECT id FROM auth_sessions')).toEqual([]);
});
