import {openLink} from './support/device';
import {createAttendee, createConnection, createStaff} from './support/factories';
import {expect, test as baseTest} from './support/fixtures';
import {getMessageList, insertMessages, openMessageMenu} from './support/messages';

const test = baseTest.extend({
  /** A direct conversation that holds "Message 1" from `sender`. */
  async chat({db, createApiClient}, provideFixture) {
    const sender = await createAttendee(db, {name: 'Victor Hale'});
    const recipient = await createAttendee(db, {name: 'Amara Okafor'});
    await createConnection(db, sender, recipient);
    const api = await createApiClient(sender);
    const {id} = await api.post('/conversations', {type: 'direct', memberIds: [recipient.id]});
    await insertMessages(db, id, sender, 1);
    await provideFixture({sender, recipient, path: `/conversations/${id}`});
  },
});

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

test('staff remove a reported message', async ({chat, db, openApp}) => {
  const staffUser = await createStaff(db);
  const page = await openApp(chat.recipient, {path: chat.path});
  await openMessageMenu(page, 'Message 1');
  await pressButton(page, 'Report message');
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await pressButton(page, 'Send report');
  await page.getByText('Report sent').waitFor();

  const staffPage = await openApp(staffUser, {path: '/staff'});
  await pressButton(staffPage, 'Reports 1');
  await staffPage.getByText('Message 1', {exact: true}).waitFor();
  await pressButton(staffPage, 'Remove message');
  await pressButton(staffPage, 'Yes, remove');

  await expect(staffPage.getByText('No open reports')).toBeVisible();
  await expect(getMessageList(page).getByText('Message deleted')).toBeVisible();
});

test('an open dashboard counts a new report', async ({chat, createApiClient, db, openApp}) => {
  const api = await createApiClient(chat.recipient);
  const page = await openApp(await createStaff(db), {
    path: '/staff',
    beforeLaunch: newPage => newPage.clock.install(),
  });
  await page.getByText('Active members').waitFor();

  await api.post('/reports', {userId: chat.sender.id, reason: 'harassment'});
  await page.clock.fastForward('00:15');

  await expect(page.getByRole('button', {name: 'Reports 1'})).toBeVisible();
});

test('a block replaces the composer until it is lifted', async ({chat, openApp}) => {
  const page = await openApp(chat.recipient, {path: chat.path});

  await pressButton(page, 'Conversation options');
  await pressButton(page, 'Block person');
  await pressButton(page, 'Block');

  await expect(page.getByText('Their messages are hidden')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Message'})).toBeHidden();
  await pressButton(page, 'Unblock');
  await expect(getMessageList(page).getByText('Message 1')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Message'})).toBeVisible();
});

test('a person who is reported and blocked appears in the block list', async ({chat, openApp}) => {
  const page = await openApp(chat.recipient, {path: `/profiles/${chat.sender.id}`});
  await pressButton(page, 'More options');
  await pressButton(page, 'Report person');
  await page.getByRole('radio', {name: 'Impersonation'}).click();
  await page.getByRole('checkbox', {name: 'Also block this person'}).click();
  await pressButton(page, 'Send report');
  await page.getByText('Victor Hale is blocked').waitFor();

  await openLink(page, 'lapel://settings');
  await pressButton(page, 'Blocked users');
  await pressButton(page, 'Unblock Victor Hale');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a suspension signs the user out, and staff can lift it', async ({
  chat,
  createApiClient,
  db,
  openApp,
}) => {
  const api = await createApiClient(chat.recipient);
  await api.post('/reports', {userId: chat.sender.id, reason: 'harassment'});
  const senderPage = await openApp(chat.sender);
  const staffPage = await openApp(await createStaff(db), {path: '/staff/reports'});

  await pressButton(staffPage, 'Suspend');
  await pressButton(staffPage, 'Yes, suspend');

  await expect(senderPage.getByRole('button', {name: 'Email me a sign-in link'})).toBeVisible();
  await staffPage.getByRole('tab', {name: 'Resolved'}).click();
  await staffPage.getByRole('button', {name: 'Victor Hale'}).click();
  await staffPage.getByRole('button', {name: 'Lift suspension'}).click();
  await pressButton(staffPage, 'Yes, lift it');
  await expect(staffPage.getByRole('button', {name: 'Suspend account'})).toBeVisible();
});
