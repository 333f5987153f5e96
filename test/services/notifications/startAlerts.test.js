import {waitFor} from '@testing-library/react-native';

import {frameReceived} from '../../../src/services/chat/socketActions';
import {startAlerts} from '../../../src/services/notifications/startAlerts';
import {conversationFocused} from '../../../src/store/chatSlice';
import {createStore} from '../../../src/store/createStore';
import {accountUpdated, sessionStarted} from '../../../src/store/sessionSlice';
import {createTestServices} from '../../standIns/createTestServices';
import {createMessage} from '../../support/chatFactories';
import {createAccount} from '../../support/factories';

const user = createAccount();
const message = createMessage({body: 'Coffee afterwards?'});
const ownMessage = createMessage({sender: user});
const messageAlert = {
  id: message.id,
  title: 'Tomás Reyes',
  body: 'Coffee afterwards?',
  data: {path: `/conversations/${message.conversationId}`},
};

let notifications;
let pushService;
let store;
let stopAlerts;

function receiveFrame(frame) {
  store.dispatch(frameReceived(frame));
}

function receiveMessage(overrides) {
  receiveFrame({
    type: 'message:new',
    message,
    conversationName: null,
    isMuted: false,
    ...overrides,
  });
}

beforeEach(() => {
  const services = createTestServices();
  ({notifications, pushService} = services);
  store = createStore(services);
  store.dispatch(sessionStarted({token: 'token', user}));
  stopAlerts = store.dispatch(startAlerts());
});

test('a direct message shows its sender and text', () => {
  receiveMessage();

  expect(notifications.displayNotification).toHaveBeenCalledWith(messageAlert);
});

test('a photo in a group shows the group and the sender', () => {
  receiveMessage({conversationName: 'Mentors', message: createMessage({body: ''})});

  expect(notifications.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Mentors', body: 'Tomás Reyes: Photo'}),
  );
});

test.each([
  ['the user’s own message', {message: ownMessage}],
  ['a muted conversation', {isMuted: true}],
])('%s shows no alert', (description, overrides) => {
  receiveMessage(overrides);

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

test('a muted category shows no alert', () => {
  store.dispatch(accountUpdated({...user, mutedCategories: ['messages']}));

  receiveMessage();

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

test('the open conversation shows no alert', () => {
  store.dispatch(conversationFocused(message.conversationId));

  receiveMessage();

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

test('a push shows as an alert', () => {
  pushService.emitMessage(messageAlert);

  expect(notifications.displayNotification).toHaveBeenCalledWith(messageAlert);
});

test('a message that arrives by socket and by push shows once', () => {
  receiveMessage();

  pushService.emitMessage(messageAlert);

  expect(notifications.displayNotification).toHaveBeenCalledTimes(1);
});

test('a push after sign-out shows no alert', () => {
  stopAlerts();

  pushService.emitMessage(messageAlert);

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['opening its conversation', () => store.dispatch(conversationFocused(message.conversationId))],
  ['a newer message', () => receiveMessage({message: createMessage({sequenceNumber: 2})})],
  ['deleting its message', () => receiveFrame({type: 'message:deleted', messageId: message.id})],
  [
    'reading on another device',
    () => receiveFrame({type: 'unread', conversationId: message.conversationId, unreadCount: 0}),
  ],
])('an alert is cancelled by %s', (description, triggerCancellation) => {
  receiveMessage();

  triggerCancellation();

  expect(notifications.cancelNotification).toHaveBeenCalledWith(message.id);
});

test('sending a first message requests the permission', async () => {
  store.dispatch(conversationFocused(message.conversationId));

  receiveMessage({message: ownMessage});

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});
