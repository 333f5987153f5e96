import {captureScreen} from '../support/captureScreen';
import {goOffline} from '../support/device';
import {test} from '../support/fixtures';
import {payByCard, TIMEOUT_CARD} from '../support/payment';
import {failRequests, holdRequests} from '../support/routes';
import {findUser} from '../support/seed';

const USER_NAMES_BY_STATE = {
  grace: 'Marcus Bell',
  expired: 'Priya Nair',
  invoiced: 'Owen Gallagher',
  lifetime: 'Helen Varga',
  'long-name': 'Maria Guadalupe Fernández de Córdoba y Montgomery-Whitfield',
};

for (const [state, userName] of Object.entries(USER_NAMES_BY_STATE)) {
  test(`membership card: ${state}`, async ({db, openApp}) => {
    const page = await openApp(await findUser(db, userName), {path: '/membership'});
    await page.getByLabel('Membership QR code').waitFor();
    await captureScreen(page, `membership/${state}`);
  });
}

test('renewal, its payment sheet and the offline QR code', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/membership'});
  await page.getByRole('button', {name: 'Choose another tier'}).waitFor();
  await captureScreen(page, 'membership/active');

  await page.getByRole('button', {name: 'Renew · $180'}).click();
  await captureScreen(page, 'membership/payment');

  await page.getByRole('button', {name: 'Close'}).click();
  await goOffline(page);
  await page.getByLabel('Membership QR code').click();
  await captureScreen(page, 'membership/qr-code-offline');
});

test('tier comparison', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Noor Haddad'), {path: '/membership'});
  await page.getByRole('radio', {name: /Associate/}).click();
  await captureScreen(page, 'membership/join');
});

test('payment that is being processed', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/membership'});
  await page.getByRole('button', {name: 'Renew · $180'}).click();
  await payByCard(page, TIMEOUT_CARD);
  await page.getByText('You don’t need to pay again.').waitFor();
  await captureScreen(page, 'membership/processing');
});

test('membership that awaits verification', async ({db, openApp}) => {
  await db.query('UPDATE users SET is_email_verified = false');
  await db.query('UPDATE memberships SET requires_verification = true');
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/membership'});
  await page.getByRole('button', {name: 'Verify email'}).waitFor();
  await captureScreen(page, 'membership/unverified');
});

test('loading and error', async ({db, openApp}) => {
  const user = await findUser(db, 'Amara Okafor');
  const openMembership = stubRequests =>
    openApp(user, {
      path: '/membership',
      beforeLaunch: page => stubRequests(page, '/me/membership'),
    });

  await captureScreen(await openMembership(holdRequests), 'membership/loading', {isLoading: true});
  await captureScreen(await openMembership(failRequests), 'membership/error');
});
