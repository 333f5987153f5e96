import {captureScreen} from '../support/captureScreen';
import {goOffline} from '../support/device';
import {test} from '../support/fixtures';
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
