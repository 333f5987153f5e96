import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import ConversationAvatar from '../../../src/screens/messages/ConversationAvatar';
import {createConversation, createGroup, createMessage} from '../../support/chatFactories';
import {createPage} from '../../support/factories';
import {fillField} from '../../support/formActions';
import {renderConversationList} from '../../support/renderChat';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

// Each render of a row renders its avatar.
jest.mock('../../../src/screens/messages/ConversationAvatar');

const environment = setUpTestEnvironment();
const direct = createConversation();
const group = createGroup();

function getLastListParams() {
  return environment.server.getRequests('GET /conversations').at(-1).params;
}

test('an incoming message updates its row and the tab badge', async () => {
  const chatServer = await renderConversationList(environment, [direct, group]);

  chatServer.addMessage({conversationId: group.id, body: 'Thursday?'});

  expect(
    await screen.findByLabelText(/Mentoring committee, 1 unread, Tomás: Thursday\?/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Messages, 1 unread')).toBeOnTheScreen();
});

test('a muted conversation does not count in the tab badge', async () => {
  const chatServer = await renderConversationList(environment, [createGroup({isMuted: true})]);

  chatServer.addMessage();

  await screen.findByLabelText(/1 unread, muted/);
  expect(screen.queryByLabelText('Messages, 1 unread')).not.toBeOnTheScreen();
});

test('an incoming message re-renders only its own row', async () => {
  const chatServer = await renderConversationList(environment, [direct, group]);
  await screen.findByText(group.name);
  ConversationAvatar.mockClear();

  chatServer.addMessage({conversationId: group.id, sentAt: new Date().toISOString()});

  await screen.findByText('Tomás: Message 1');
  const renderedIds = ConversationAvatar.mock.calls.map(([props]) => props.conversation.id);
  expect(new Set(renderedIds)).toEqual(new Set([group.id]));
});

test('a message in an unlisted conversation refetches the list', async () => {
  const chatServer = await renderConversationList(environment, []);
  environment.server.setResponse('GET /conversations', createPage([group]));
  const message = createMessage({conversationId: group.id});

  chatServer.broadcastFrame({type: 'message:new', message, conversationType: 'group'});

  expect(await screen.findByText(group.name)).toBeOnTheScreen();
});

test('typing replaces the preview', async () => {
  const chatServer = await renderConversationList(environment, [group]);

  chatServer.broadcastFrame({
    type: 'typing',
    conversationId: group.id,
    userId: 'user-2',
    userName: 'Tomás Reyes',
  });

  expect(await screen.findByText('Tomás is typing…')).toBeOnTheScreen();
});

test('the filter and the search are sent to the server', async () => {
  await renderConversationList(environment, [direct]);

  await userEvent.press(screen.getByText('Groups'));
  fireEvent.changeText(screen.getByPlaceholderText('Search conversations'), 'mentor');

  await waitFor(() => expect(getLastListParams()).toEqual({type: 'group', query: 'mentor'}));
});

test('offline, the filter applies to the cached list', async () => {
  await renderConversationList(environment, [direct, group]);
  await act(async () => environment.services.network.setIsOnline(false));

  await userEvent.press(screen.getByText('Groups'));

  expect(screen.getByText(group.name)).toBeOnTheScreen();
  expect(screen.queryByText(direct.peer.name)).not.toBeOnTheScreen();
});

test('a failed message shows in its conversation’s row', async () => {
  const chatServer = await renderConversationList(environment, [direct]);
  chatServer.setSendError({status: 403, code: 'refused', message: 'Refused.'});
  await userEvent.press(await screen.findByText(direct.peer.name));
  await fillField('Message', 'Hello');

  await userEvent.press(screen.getByLabelText('Send'));
  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Not sent: Hello')).toBeOnTheScreen();
});

test('Mark all read clears the counts', async () => {
  await renderConversationList(environment, [createConversation({unreadCount: 2})]);
  environment.server.setResponse('POST /conversations/read', {});
  environment.server.setResponse('GET /conversations', createPage([direct]));
  environment.server.setResponse('GET /conversations/unread', {conversations: []});

  await userEvent.press(screen.getByLabelText('Mark all read'));

  await waitFor(() => expect(screen.queryByLabelText(/2 unread/)).not.toBeOnTheScreen());
});

test('an access change refetches the account', async () => {
  const chatServer = await renderConversationList(environment, []);
  const requestCount = environment.server.getRequests('GET /me').length;

  chatServer.broadcastFrame({type: 'access:changed'});

  await waitFor(() =>
    expect(environment.server.getRequests('GET /me').length).toBeGreaterThan(requestCount),
  );
});
