import {PREVIEW_CONFIG} from './support/buildPreview';
import {getDeviceLog, waitForSocket} from './support/device';
import {createAttendee, createConnection, createStaff} from './support/factories';
import {expect, test} from './support/fixtures';
import {getMessageList, sendMessage} from './support/messages';

test('with alerts denied, a new post reaches Home, the bell and the inbox', async ({
  createApiClient,
  db,
  openApp,
}) => {
  const staffApi = await createApiClient(await createStaff(db));
  const page = await openApp(await createAttendee(db), {permissions: {notifications: 'denied'}});
  await page.getByText('No events yet').waitFor();
  await waitForSocket(page);

  await staffApi.post('/staff/posts', {
    kind: 'announcement',
    title: 'Board elections',
    body: 'Voting closes on Friday.',
    status: 'published',
  });

  await expect(page.getByRole('button', {name: 'Board elections'})).toBeVisible();
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('button', {name: /^Unread, Board elections/}).click();
  await expect(page.getByRole('heading', {name: 'Board elections'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('button', {name: /^Board elections, Voting closes/})).toBeVisible();
});

test('a message’s alert opens its conversation from a cold start', async ({
  createApiClient,
  db,
  openApp,
}) => {
  const sender = await createAttendee(db, {name: 'Amara Okafor'});
  const recipient = await createAttendee(db);
  await createConnection(db, sender, recipient);
  const api = await createApiClient(sender);
  const {id} = await api.post('/conversations', {type: 'direct', memberIds: [recipient.id]});
  const page = await openApp(recipient, {permissions: {notifications: 'granted'}});
  await waitForSocket(page);
  const senderPage = await openApp(sender, {path: `/conversations/${id}`});
  const listAlerts = async () => (await getDeviceLog(page)).displayedNotifications;

  await sendMessage(senderPage, 'Coffee afterwards?');
  await expect.poll(listAlerts).toMatchObject([{title: 'Amara Okafor'}]);
  const [alert] = await listAlerts();
  await page.goto(`${PREVIEW_CONFIG.base}?${new URLSearchParams({notification: alert.data.path})}`);

  await expect(getMessageList(page).getByText('Coffee afterwards?')).toBeVisible();
});
