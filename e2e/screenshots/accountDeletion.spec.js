import {fillField, getButton, waitForChallenge} from '../support/accounts';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';

test('delete account', async ({db, inbox, openApp}) => {
  const user = await findUser(db, 'Amara Okafor');
  const page = await openApp(user, {path: '/settings'});
  await page.getByText('Contact support').waitFor();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion/settings');

  await getButton(page, 'Delete account').click();
  await page.getByText('What you lose').waitFor();
  await captureScreen(page, 'deletion/consequences');

  await getButton(page, 'Email me a code instead').click();
  const {code} = await waitForChallenge(inbox, user.email, /Confirm/);
  await fillField(page, '6-digit code', code);
  await getButton(page, 'Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion/form');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').waitFor();
  await captureScreen(page, 'deletion/confirmation');
});

test('last staff user', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/settings'});
  await getButton(page, 'Delete account').click();
  await page.getByText('What you lose').waitFor();
  await captureScreen(page, 'deletion/refused');
});
