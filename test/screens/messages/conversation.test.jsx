import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import MessageBubble from '../../../src/screens/messages/conversation/MessageBubble';
import {createConversation, createGroup} from '../../support/chatFactories';
import {renderApp} from '../../support/renderApp';
import {renderConversation, renderConversationList} from '../../support/renderChat';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

// Each render of a row renders its bubble.
jest.mock('../../../src/screens/messages/conversation/MessageBubble', () =>
  jest.fn(jest.requireActual('../../../src/screens/messages/conversation/MessageBubble').default),
);

const environment = setUpTestEnvironment();
const direct = createConversation();

const getRenderedBodies = () =>
  new Set(MessageBubble.mock.calls.map(([{message}]) => message.body));

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function attachPhoto() {
  await userEvent.press(screen.getByLabelText('Add a photo'));
  await userEvent.press(await screen.findByText('Choose from library'));
  await screen.findByText('Photo attached');
}

async function sendRefusedMessage(chatServer) {
  chatServer.setSendError({status: 403, code: 'refused', message: 'Refused.'});
  typeMessage('Hello');
  await userEvent.press(screen.getByLabelText('Send'));
  await screen.findByText('Not sent · Tap to retry');
  chatServer.setSendError(null);
}

test('an incoming message re-renders no other row', async () => {
  const chatServer = await renderConversation(environment, direct, [{}, {}]);
  await screen.findByText('New messages');
  MessageBubble.mockClear();

  chatServer.addMessage({body: 'Incoming'});

  await screen.findByText('Incoming');
  expect(getRenderedBodies()).toEqual(new Set(['Incoming']));
});

test('a keystroke re-renders no row', async () => {
  await renderConversation(environment, direct, [{}, {}]);
  await screen.findByText('New messages');
  MessageBubble.mockClear();

  typeMessage('H');

  expect(MessageBubble).not.toHaveBeenCalled();
});

test('an open conversation is marked read', async () => {
  const chatServer = await renderConversation(environment, direct, [{}, {}]);

  await waitFor(() => expect(chatServer.getFrames('read')[0]).toMatchObject({sequenceNumber: 2}));
});

test('unread messages on the phone get their marker without waiting for the server', async () => {
  const chatServer = await renderConversationList(environment, [direct]);
  environment.server.setUnresponsive(`GET /conversations/${direct.id}`);
  environment.server.setUnresponsive(`GET /conversations/${direct.id}/messages`);
  chatServer.addMessage({body: 'Coffee?'});

  await userEvent.press(await screen.findByText('Coffee?'));

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
});

test('a message that arrives while the list is scrolled up is counted', async () => {
  const chatServer = await renderConversation(environment, direct, [{}]);
  fireEvent.scroll(await screen.findByTestId('message-list'), {
    nativeEvent: {
      contentOffset: {y: 0},
      contentSize: {height: 2000},
      layoutMeasurement: {height: 600},
    },
  });
  await screen.findByLabelText('Go to latest message');

  chatServer.addMessage();

  expect(await screen.findByLabelText('Go to latest message, 1 unread')).toBeOnTheScreen();
});

test('a group names the sender once for consecutive messages', async () => {
  await renderConversation(environment, createGroup(), [{}, {}]);

  expect(await screen.findAllByText('Tomás Reyes')).toHaveLength(1);
});

test('the history and the draft are there after an offline restart', async () => {
  await renderConversation(environment, direct, [{body: 'See you there'}]);
  await screen.findByText('See you there');
  typeMessage('Half a thought');
  await screen.unmountAsync();
  environment.server.stopServer();
  act(() => environment.services.network.setIsOnline(false));

  await renderApp(environment, {path: `/conversations/${direct.id}`});

  expect(await screen.findByText('See you there')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the length limit counts code points', async () => {
  await renderConversation(environment, direct);

  typeMessage('😀'.repeat(2001));

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a failed message can be retried', async () => {
  const chatServer = await renderConversation(environment, direct);
  await sendRefusedMessage(chatServer);

  await userEvent.press(screen.getByText('Not sent · Tap to retry'));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a failed message can be discarded', async () => {
  await sendRefusedMessage(await renderConversation(environment, direct));

  fireEvent(screen.getByText('Hello'), 'longPress');
  await userEvent.press(await screen.findByText('Discard message'));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a message that is delivered while its menu is open can no longer be discarded', async () => {
  await renderConversation(environment, direct);
  act(() => environment.services.network.setIsOnline(false));
  typeMessage('Hello');
  await userEvent.press(screen.getByLabelText('Send'));
  fireEvent(await screen.findByText('Hello'), 'longPress');
  await screen.findByText('Discard message');

  act(() => environment.services.network.setIsOnline(true));

  expect(await screen.findByText('Delete message')).toBeOnTheScreen();
  expect(screen.queryByText('Discard message')).not.toBeOnTheScreen();
});

test('a message can be copied', async () => {
  await renderConversation(environment, direct, [{body: 'Room 2 at ten'}]);

  fireEvent(await screen.findByText('Room 2 at ten'), 'longPress');
  await userEvent.press(await screen.findByText('Copy text'));

  await waitFor(() =>
    expect(environment.services.clipboard.copyText).toHaveBeenCalledWith('Room 2 at ten'),
  );
});

test('a link opens', async () => {
  await renderConversation(environment, direct, [{body: 'See www.example.org.'}]);

  fireEvent.press(await screen.findByText('www.example.org'));

  expect(environment.services.linking.openUrl).toHaveBeenCalledWith('https://www.example.org');
});

test('a photo is compressed and shows its upload progress', async () => {
  await renderConversation(environment, direct);
  environment.server.setUnresponsive(`POST /conversations/${direct.id}/images`);
  await attachPhoto();

  await userEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
  expect(environment.services.compressor.compressImage).toHaveBeenCalled();
});

test('going back with an attached photo asks first', async () => {
  await renderConversation(environment, direct);
  await attachPhoto();

  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard the photo?')).toBeOnTheScreen();
});

test('the list’s copy of a conversation overrides an older detail', async () => {
  const group = createGroup();
  await renderConversationList(environment, [{...group, memberCount: undefined}]);
  environment.server.setResponse(`GET /conversations/${group.id}`, {...group, name: 'Old name'});

  await userEvent.press(await screen.findByText(group.name));

  await screen.findByText('2 people');
  expect(screen.queryByText('Old name')).not.toBeOnTheScreen();
});

test('a blocked conversation has no composer', async () => {
  await renderConversation(environment, createConversation({sendRestriction: 'peer_blocked'}));

  expect(await screen.findByText(/You blocked this person/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send')).not.toBeOnTheScreen();
});

test('a deleted person has no profile to view', async () => {
  const conversation = {...direct, peer: {...direct.peer, isDeleted: true}};
  await renderConversation(environment, conversation, []);

  await userEvent.press(screen.getByLabelText('Conversation options'));

  await screen.findByText('Mute');
  expect(screen.queryByText('View profile')).toBeNull();
});
