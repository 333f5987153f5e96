import {captureScreen} from '../support/captureScreen';
import {openLink} from '../support/device';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';

const LONG_NAME = 'Maria Guadalupe Fernández de Córdoba y Montgomery-Whitfield';

test('report, block and block list', async ({db, openApp}) => {
  const user = await findUser(db, 'Amara Okafor');
  const blockedUser = await findUser(db, LONG_NAME);
  await db.insertRow('blocks', {blockerId: user.id, blockedId: blockedUser.id});
  const page = await openApp(user);
  const pressButton = name => page.getByRole('button', {name}).click();
  await page.getByRole('tab', {name: 'Messages'}).click();
  await pressButton(/^Tomás Reyes/);

  await pressButton('Conversation options');
  await pressButton('Report person');
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await captureScreen(page, 'moderation/report-sheet');

  await pressButton('Cancel');
  await pressButton('Conversation options');
  await pressButton('Block person');
  await page.getByText('Block Tomás Reyes?').waitFor();
  await captureScreen(page, 'moderation/block-sheet');

  await pressButton(/^Block$/);
  await page.getByRole('button', {name: 'Unblock'}).waitFor();
  await captureScreen(page, 'moderation/blocked-conversation');

  await openLink(page, 'lapel://settings/blocked');
  await page.getByRole('button', {name: 'Unblock Tomás Reyes'}).waitFor();
  await captureScreen(page, 'moderation/block-list');
});

test('report queue', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/reports'});
  await page.getByRole('img', {name: 'Reported photo'}).first().waitFor();
  await captureScreen(page, 'moderation/open-reports');

  await page.getByRole('button', {name: 'Remove message'}).click();
  await page.getByRole('button', {name: 'Yes, remove'}).click();
  await page.getByRole('tab', {name: 'Resolved'}).click();
  await page.getByText('Impersonation').waitFor({state: 'hidden'});
  await captureScreen(page, 'moderation/resolved-reports');
});

test('report about the only staff member', async ({db, openApp}) => {
  const staffUser = await findUser(db, 'Grace Lindqvist');
  await db.query('UPDATE users SET has_staff_role = (id = $1)', [staffUser.id]);
  await db.query('UPDATE reports SET reported_user_id = $1', [staffUser.id]);
  const page = await openApp(staffUser, {path: '/staff/reports'});
  await page.getByText('A second staff member').waitFor();
  await captureScreen(page, 'moderation/unreviewable-reports');
});
