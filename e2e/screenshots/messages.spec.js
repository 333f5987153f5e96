import {captureScreen} from '../support/captureScreen';
import {goOffline, goOnline} from '../support/device';
import {test} from '../support/fixtures';
import {attachPhoto, openMessageMenu, sendMessage} from '../support/messages';
import {failRequests, holdRequests} from '../support/routes';
import {findUser} from '../support/seed';

async function openMessagesTab(db, openApp, userName = 'Amara Okafor') {
  const page = await openApp(await findUser(db, userName));
  await page.getByRole('tab', {name: 'Messages'}).click();
  return page;
}

test('conversation list, direct conversation and photo', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await page.getByText('Thursday works for me').waitFor();
  await captureScreen(page, 'messages/list');

  await page.getByRole('button', {name: 'Tomás Reyes'}).click();
  await page.getByText('New messages').waitFor();
  await captureScreen(page, 'messages/direct');

  await page.getByRole('button', {name: 'Photo', exact: true}).click();
  await page.getByRole('img', {name: 'The chart I mentioned'}).waitFor({state: 'attached'});
  await captureScreen(page, 'messages/photo');
});

test('failed and queued messages', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await page.getByRole('button', {name: 'Ben Adeyemi'}).click();
  await page.getByText(/^Read /).waitFor();
  // A refetch of the conversation would replace the composer with the restriction notice.
  await holdRequests(page, '/conversations/*');
  await goOffline(page);
  await sendMessage(page, 'You’re welcome. How did it go?');
  await db.query("UPDATE users SET suspended_at = now() WHERE name = 'Ben Adeyemi'");
  await goOnline(page);
  await page.getByText('Tap to retry').waitFor();
  await goOffline(page);
  await sendMessage(page, 'Coffee afterwards?');
  await captureScreen(page, 'messages/unsent');

  await openMessageMenu(page, 'You’re welcome. How did it go?');
  await captureScreen(page, 'messages/message-menu');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByText('Not sent:').waitFor();
  await captureScreen(page, 'messages/list-offline');
});

test('event room while loading and when loaded', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  const releaseRequests = await holdRequests(page, '/conversations/*/messages');
  await page.getByRole('button', {name: 'Annual Finance Summit, 2 unread'}).click();
  await captureScreen(page, 'messages/room-loading', {isLoading: true});

  releaseRequests();
  await page.getByText('New messages').waitFor();
  await captureScreen(page, 'messages/room');

  await openMessageMenu(page, 'Count me in for the cab.');
  await captureScreen(page, 'messages/room-message-menu');
});

test('group and its details', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await page.getByRole('button', {name: 'Mentoring committee'}).click();
  await page.getByText('Any afternoon').waitFor();
  await captureScreen(page, 'messages/group');

  await page.getByRole('heading', {name: 'Mentoring committee'}).click();
  await page.getByRole('button', {name: 'Add members'}).waitFor();
  await captureScreen(page, 'messages/group-details');

  await page.getByRole('button', {name: 'Rename'}).click();
  await captureScreen(page, 'messages/rename-group');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Add members'}).click();
  await page.getByText('Already in this group').first().waitFor();
  await captureScreen(page, 'messages/add-members');
});

test('new message and new group', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await page.getByRole('button', {name: 'New message'}).click();
  await captureScreen(page, 'messages/new-message');

  await page.getByRole('button', {name: 'New group'}).click();
  await page.getByRole('textbox', {name: 'Group name'}).fill('Treasury circle');
  await page.getByRole('checkbox', {name: 'Aiko Tanaka'}).click();
  await captureScreen(page, 'messages/new-group');
});

test('empty conversation and a full composer', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await page.getByRole('button', {name: 'New message'}).click();
  await page.getByRole('button', {name: 'Maria Guadalupe'}).click();
  await page.getByText('Only the two of you').waitFor();
  await captureScreen(page, 'messages/direct-empty');

  await attachPhoto(page);
  await page.getByText('Photo attached').waitFor();
  await page.getByRole('textbox', {name: 'Message'}).fill('Notes from the panel. '.repeat(92));
  await captureScreen(page, 'messages/composer-full');
});

test('conversation that fails to load, and its menu', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp);
  await failRequests(page, '/conversations/*/messages');
  await page.getByRole('button', {name: 'Tomás Reyes'}).click();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'messages/direct-error');

  await page.getByRole('button', {name: 'Conversation options'}).click();
  await captureScreen(page, 'messages/conversation-menu');
});

test('conversation list when empty', async ({db, openApp}) => {
  const page = await openMessagesTab(db, openApp, 'Noor Haddad');
  await page.getByText('No messages yet').waitFor();
  await captureScreen(page, 'messages/list-empty');
});
