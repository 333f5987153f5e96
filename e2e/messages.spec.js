import {goOffline, goOnline, launchApp, waitForSocket} from './support/device';
import {createAttendee, createConnection, createEvent, createTicket} from './support/factories';
import {expect, test as baseTest} from './support/fixtures';
import {
  getMessageList,
  insertMessages,
  openMessageMenu,
  sendMessage,
  sendPhoto,
} from './support/messages';
import {holdRequests} from './support/routes';

const KEYBOARD_HEIGHT = 336;

const test = baseTest.extend({
  /** Two connected users and their direct conversation. */
  async chat({db, createApiClient}, provideFixture) {
    const sender = await createAttendee(db, {name: 'Amara Okafor'});
    const recipient = await createAttendee(db, {name: 'Tomás Reyes'});
    await createConnection(db, sender, recipient);
    const api = await createApiClient(sender);
    const {id} = await api.post('/conversations', {type: 'direct', memberIds: [recipient.id]});
    await provideFixture({id, sender, recipient, path: `/conversations/${id}`});
  },
});

test('acceptance 8: a direct message arrives within 3 seconds with an unread badge', async ({
  db,
  openApp,
}) => {
  const sender = await createAttendee(db, {name: 'Amara Okafor'});
  const recipient = await createAttendee(db, {name: 'Tomás Reyes'});
  await createConnection(db, sender, recipient);
  const recipientPage = await openApp(recipient);
  await recipientPage.getByRole('tab', {name: 'Messages'}).click();
  const senderPage = await openApp(sender);
  await senderPage.getByRole('tab', {name: 'Messages'}).click();
  await senderPage.getByRole('button', {name: 'New message'}).click();
  await senderPage.getByRole('button', {name: 'Tomás Reyes'}).click();
  await waitForSocket(recipientPage);

  await sendMessage(senderPage, 'Coffee afterwards?');

  const row = recipientPage.getByRole('button', {
    name: 'Amara Okafor, 1 unread, Coffee afterwards?',
  });
  await expect(row).toBeVisible({timeout: 3000});
  await expect(recipientPage.getByRole('tab', {name: 'Messages, 1 unread'})).toBeVisible();
  await row.click();
  await expect(getMessageList(senderPage).getByText(/^Read /)).toBeVisible();
});

test('acceptance 9: an offline message is queued, then delivered after reconnection', async ({
  chat,
  openApp,
}) => {
  const recipientPage = await openApp(chat.recipient, {path: chat.path});
  const senderPage = await openApp(chat.sender, {path: chat.path});
  await senderPage.getByText('No messages yet').waitFor();
  await goOffline(senderPage);

  await sendMessage(senderPage, 'Coffee afterwards?');
  await expect(getMessageList(senderPage).getByText('Queued')).toBeVisible();
  await goOnline(senderPage);

  await expect(getMessageList(recipientPage).getByText('Coffee afterwards?')).toHaveCount(1);
  await expect(getMessageList(senderPage).getByText('Queued')).toBeHidden();
});

test('a queued photo survives a restart and opens full screen for the recipient', async ({
  chat,
  openApp,
}) => {
  const senderPage = await openApp(chat.sender, {path: chat.path});
  await senderPage.getByText('No messages yet').waitFor();
  await goOffline(senderPage);
  await sendPhoto(senderPage);
  await getMessageList(senderPage).getByText('Queued').waitFor();

  await launchApp(senderPage);
  await senderPage.getByRole('tab', {name: 'Messages'}).waitFor();
  await goOnline(senderPage);

  const recipientPage = await openApp(chat.recipient, {path: chat.path});
  await recipientPage.getByRole('button', {name: 'Photo', exact: true}).click();
  await expect(recipientPage.getByRole('img', {name: 'Full-size photo'})).toBeAttached();
});

test('a photo opens when its thumbnail loads during the press', async ({chat, openApp}) => {
  const page = await openApp(chat.recipient, {
    path: chat.path,
    beforeLaunch: newPage => newPage.clock.install(),
  });
  const releaseRequests = await holdRequests(page, '/messages/*/image');
  await sendPhoto(await openApp(chat.sender, {path: chat.path}));
  const photo = page.getByRole('button', {name: 'Photo', exact: true});
  await photo.hover();
  // A slow download must not turn the press into a long press.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.down();
  releaseRequests();
  await photo.locator('img').waitFor({state: 'attached'});
  await page.mouse.up();

  await expect(page.getByRole('img', {name: 'Full-size photo'})).toBeAttached();
});

test('a conversation read offline is marked read after a restart', async ({chat, openApp}) => {
  const page = await openApp(chat.recipient);
  await waitForSocket(page);
  await page.getByRole('tab', {name: 'Messages'}).click();
  const senderPage = await openApp(chat.sender, {path: chat.path});
  await sendMessage(senderPage, 'Coffee afterwards?');
  const unreadRow = page.getByRole('button', {name: 'Amara Okafor, 1 unread'});
  await unreadRow.waitFor();
  await goOffline(page);

  await unreadRow.click();
  await getMessageList(page).getByText('Coffee afterwards?').waitFor();
  await page.getByRole('button', {name: 'Back'}).click();
  await launchApp(page);
  await page.getByRole('tab', {name: 'Messages'}).waitFor();
  await goOnline(page);

  await expect(getMessageList(senderPage).getByText(/^Read /)).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Messages', exact: true})).toBeVisible();
});

test('a message that is not on the phone stays unread offline', async ({chat, db, openApp}) => {
  await insertMessages(db, chat.id, chat.sender, 1);
  const page = await openApp(chat.recipient);
  await page.getByRole('tab', {name: 'Messages'}).click();
  await waitForSocket(page);
  await sendMessage(await openApp(chat.sender, {path: chat.path}), 'Coffee afterwards?');
  const unreadRow = page.getByRole('button', {name: 'Amara Okafor, 2 unread'});
  await unreadRow.waitFor();
  await goOffline(page);

  await unreadRow.click();
  await getMessageList(page).getByText('Coffee afterwards?').waitFor();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(unreadRow).toBeVisible();
});

test('a message and a deletion missed offline appear after reconnection', async ({
  chat,
  db,
  openApp,
}) => {
  await insertMessages(db, chat.id, chat.sender, 1);
  const recipientPage = await openApp(chat.recipient, {path: chat.path});
  await getMessageList(recipientPage).getByText('Message 1').waitFor();
  await goOffline(recipientPage);
  const senderPage = await openApp(chat.sender, {path: chat.path});
  await sendMessage(senderPage, 'Wrong chat, sorry');
  // The new row moves the others, which would put it under the pointer.
  await getMessageList(senderPage).getByText('Sent').waitFor();
  await openMessageMenu(senderPage, 'Message 1');
  await senderPage.getByRole('button', {name: 'Delete message'}).click();
  await senderPage.getByRole('button', {name: 'Delete for everyone'}).click();
  await getMessageList(senderPage).getByText('Message deleted').waitFor();

  await goOnline(recipientPage);

  await expect(getMessageList(recipientPage).getByText('Message deleted')).toBeVisible();
  await expect(getMessageList(recipientPage).getByText('Wrong chat, sorry')).toBeVisible();
});

test('loading earlier messages keeps the scroll position', async ({chat, db, openApp}) => {
  await insertMessages(db, chat.id, chat.sender, 100);
  const page = await openApp(chat.sender, {path: chat.path});
  await expect(page.getByText('Message 100')).toBeInViewport();
  const releaseRequests = await holdRequests(page, '/conversations/*/messages');
  await getMessageList(page).hover();
  await page.mouse.wheel(0, -10_000);
  await expect(page.getByText('Message 51', {exact: true})).toBeInViewport();

  releaseRequests();

  await expect(page.getByText('Message 50', {exact: true})).toBeAttached();
  await expect(page.getByText('Message 51', {exact: true})).toBeInViewport();
  await expect(page.getByText('Message 58', {exact: true})).toBeInViewport();
});

test('the latest message stays in view when the keyboard shortens the list', async ({
  chat,
  db,
  openApp,
}) => {
  await insertMessages(db, chat.id, chat.sender, 40);
  const page = await openApp(chat.sender, {path: chat.path});
  const latestMessage = getMessageList(page).getByText('Message 40');
  await expect(latestMessage).toBeInViewport();
  const {width, height} = page.viewportSize();

  await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});

  await expect(latestMessage).toBeInViewport();
});

test('a conversation opens at its first unread message', async ({chat, db, openApp}) => {
  await insertMessages(db, chat.id, chat.sender, 45);
  await db.query('UPDATE conversation_members SET last_read_sequence_number = 15');

  const page = await openApp(chat.recipient, {path: chat.path});

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(page.getByText('Message 16', {exact: true})).toBeInViewport();
});

test('a group reaches an invited contact until the admin removes them', async ({
  chat,
  db,
  openApp,
}) => {
  await createConnection(db, chat.sender, await createAttendee(db, {name: 'Aiko Tanaka'}));
  const memberPage = await openApp(chat.recipient);
  await memberPage.getByRole('tab', {name: 'Messages'}).click();
  const page = await openApp(chat.sender);
  await page.getByRole('tab', {name: 'Messages'}).click();
  await page.getByRole('button', {name: 'New message'}).click();
  await page.getByRole('button', {name: 'New group'}).click();
  await page.getByRole('textbox', {name: 'Group name'}).fill('Audit circle');
  await page.getByRole('checkbox', {name: 'Tomás Reyes'}).click();
  await page.getByRole('checkbox', {name: 'Aiko Tanaka'}).click();
  await page.getByRole('button', {name: 'Create group'}).click();
  await sendMessage(page, 'Welcome');
  await memberPage.getByRole('button', {name: 'Audit circle, 1 unread, Amara: Welcome'}).click();

  await page.getByRole('heading', {name: 'Audit circle'}).click();
  await page.getByRole('button', {name: 'Remove Tomás Reyes'}).click();
  await page.getByRole('button', {name: 'Remove from group'}).click();

  await expect(memberPage.getByText('This conversation isn’t available')).toBeVisible();
});

test('a registrant joins the event room, which starts muted', async ({db, openApp}) => {
  const attendee = await createAttendee(db);
  const event = await createEvent(db);
  await createTicket(db, attendee, event);
  const page = await openApp(attendee, {path: `/events/${event.id}/view`});

  await page.getByRole('button', {name: 'Join event room'}).click();

  await expect(page.getByText('1 person · Muted')).toBeVisible();
});
