import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';

test('notification list', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    path: '/notifications',
    permissions: {notifications: 'granted'},
  });
  await page.getByRole('button', {name: 'new entrance'}).waitFor();
  await captureScreen(page, 'notifications/list');
});

test('empty notification list with alerts denied', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Noor Haddad'), {
    path: '/notifications',
    permissions: {notifications: 'denied'},
  });
  await page.getByText('No notifications yet').waitFor();
  await captureScreen(page, 'notifications/list-empty');
});
