import {
  fillField,
  getButton,
  getVisibleText,
  openMeTab,
  signIn,
  waitForChallenge,
} from '../support/accounts';
import {captureScreen} from '../support/captureScreen';
import {goOffline, openLink} from '../support/device';
import {createAttendee} from '../support/factories';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';

const LONG_NAME = 'Maria Guadalupe Fernández de Córdoba y Montgomery-Whitfield';

test('sign in', async ({db, openApp}) => {
  const {email} = await findUser(db, 'Amara Okafor');
  const page = await openApp(null);
  await page.getByText('Society of Finance Professionals').waitFor();
  await captureScreen(page, 'auth/sign-in');

  await signIn(page, email, 'wrong password');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/sign-in-error');

  await getButton(page, 'Email me a sign-in link').click();
  await fillField(page, '6-digit code', '4829');
  await captureScreen(page, 'auth/code');

  await goOffline(page);
  await captureScreen(page, 'auth/code-offline');
});

test('sign up', async ({db, openApp}) => {
  const {email} = await findUser(db, 'Amara Okafor');
  const page = await openApp(null);
  await getButton(page, /Create an account/).click();
  await captureScreen(page, 'auth/sign-up');

  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'a different password');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/sign-up-existing');

  await fillField(page, 'Email', 'new.guest@example.org');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Add a photo').waitFor();
  await captureScreen(page, 'profile/setup');
});

test('mailed link', async ({createApiClient, db, inbox, openApp}) => {
  const {email} = await findUser(db, 'Tomás Reyes');
  await (await createApiClient(null)).post('/auth/link', {email});
  const {url} = await waitForChallenge(inbox, email, /sign-in link/);

  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/auth/link/expired'});
  await getButton(page, 'Back to the app').waitFor();
  await captureScreen(page, 'auth/link-expired');

  await openLink(page, url);
  await getButton(page, 'Switch accounts').waitFor();
  await captureScreen(page, 'auth/link-other-account');
});

test('sign-up review', async ({db, inbox, openApp}) => {
  const {email} = await findUser(db, 'Helen Varga');
  await db.query('UPDATE users SET is_email_verified = false WHERE email = $1', [email]);
  const page = await openApp(null);
  await fillField(page, 'Email', email);
  await getButton(page, 'Email me a sign-in link').click();
  await openLink(page, (await waitForChallenge(inbox, email, /sign-in link/)).url);
  await getButton(page, 'No, it wasn’t me').waitFor();
  await captureScreen(page, 'auth/sign-up-review');

  await getButton(page, 'No, it wasn’t me').click();
  await captureScreen(page, 'auth/sign-up-rejection');
});

test('me and edit profile', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'));
  await openMeTab(page);
  await getVisibleText(page, '004218').waitFor();
  await captureScreen(page, 'profile/me');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile/edit');

  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile/edit-privacy');
});

test('me with long details', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, LONG_NAME));
  await openMeTab(page);
  await captureScreen(page, 'profile/me-long-name');
});

test('unverified address', async ({db, openApp}) => {
  const page = await openApp(await createAttendee(db, {isEmailVerified: false}));
  await openMeTab(page);
  await captureScreen(page, 'profile/me-unverified');

  await getButton(page, /Verify your email/).click();
  await captureScreen(page, 'settings/verify-email');
});

test('settings', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    path: '/settings',
    permissions: {notifications: 'denied'},
  });
  await page.getByText('Contact support').waitFor();
  await captureScreen(page, 'settings/settings');

  await page.getByRole('switch', {name: 'Membership'}).evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'settings/settings-scrolled');

  await getButton(page, 'Change password').click();
  await captureScreen(page, 'settings/change-password');

  await getButton(page, 'Back').click();
  await getButton(page, /Change email/).click();
  await captureScreen(page, 'settings/change-email');

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings/sign-out');
});

test('photo sheet without camera access, and an invalid profile', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Helen Varga'), {permissions: {camera: 'denied'}});
  await openMeTab(page);
  await getButton(page, 'Edit profile').click();
  await fillField(page, 'Name', '');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile/edit-invalid');

  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'profile/photo-denied');
});
