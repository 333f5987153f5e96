import {waitFor} from '@testing-library/react-native';

import {restoreHistory} from '../../../src/services/chat/historyStorage';
import {frameReceived} from '../../../src/services/chat/socketActions';
import {syncMessages} from '../../../src/services/chat/syncMessages';
import {deviceConnectivityChanged} from '../../../src/store/connectivitySlice';
import {selectHistory} from '../../../src/store/messageHistorySlice';
import {createMessage} from '../../support/chatFactories';
import {setUpChatStore} from './setUpChatStore';

const CONVERSATION_ID = 'conversation-1';

const environment = setUpChatStore();

const dispatch = action => environment.store.dispatch(action);
const getMessages = () => selectHistory(environment.store.getState(), CONVERSATION_ID).messages;
const getSequenceNumbers = () => getMessages().map(message => message.sequenceNumber);
const createRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

function addMessages(count) {
  createRange(1, count).forEach(() => environment.chatServer.addMessage());
}

function receiveDeletion(sequenceNumber, updatedSequenceNumber) {
  const message = createMessage({sequenceNumber, updatedSequenceNumber, body: '', deleted: true});
  dispatch(frameReceived({type: 'message:deleted', message}));
}

async function missMessages(count) {
  await dispatch(syncMessages(CONVERSATION_ID));
  dispatch(deviceConnectivityChanged(false));
  addMessages(count);
}

test('an absence longer than one page yields each message once and in order', async () => {
  await missMessages(230);

  await dispatch(syncMessages(CONVERSATION_ID));

  expect(getSequenceNumbers()).toEqual(createRange(1, 230));
});

test('a frame that arrives before the synchronization hides no missed message', async () => {
  await missMessages(3);
  dispatch(frameReceived({type: 'message:new', message: createMessage({sequenceNumber: 3})}));

  await dispatch(syncMessages(CONVERSATION_ID));

  expect(getSequenceNumbers()).toEqual([1, 2, 3]);
});

test('after more than 1,000 changes the history restarts at the latest page', async () => {
  await missMessages(1001);

  await dispatch(syncMessages(CONVERSATION_ID));

  expect(getSequenceNumbers()).toEqual(createRange(952, 1001));
});

test('overlapping synchronizations keep the identity of each message', async () => {
  dispatch(deviceConnectivityChanged(false));
  addMessages(1);
  await dispatch(restoreHistory(CONVERSATION_ID));
  const messageObjects = new Set();
  environment.store.subscribe(() => getMessages().forEach(message => messageObjects.add(message)));

  await Promise.all([1, 2].map(() => dispatch(syncMessages(CONVERSATION_ID))));

  expect(messageObjects.size).toBe(1);
});

test('a changed block list reloads the history', async () => {
  await dispatch(syncMessages(CONVERSATION_ID));
  const changes = {
    items: [],
    nextCursor: null,
    updatedSequenceNumber: 0,
    hiddenSenderIds: ['user-2'],
  };
  environment.server.setResponse(`GET /conversations/${CONVERSATION_ID}/message-changes`, changes);

  await dispatch(syncMessages(CONVERSATION_ID));

  expect(
    environment.server.getRequests(`GET /conversations/${CONVERSATION_ID}/messages`),
  ).toHaveLength(2);
});

test('an older response does not restore a deleted message', async () => {
  await missMessages(1);
  receiveDeletion(1, 2);

  await dispatch(syncMessages(CONVERSATION_ID));

  expect(getMessages()).toMatchObject([{deleted: true}]);
});

test('the deletion of a message before the loaded page adds no row', async () => {
  dispatch(deviceConnectivityChanged(false));
  addMessages(60);
  await dispatch(syncMessages(CONVERSATION_ID));

  receiveDeletion(1, 61);

  expect(getSequenceNumbers()).toEqual(createRange(11, 60));
});

test('a received message is readable after a restart without a request', async () => {
  addMessages(1);
  await waitFor(() => expect(getSequenceNumbers()).toEqual([1]));
  await environment.restartStore();

  await dispatch(restoreHistory(CONVERSATION_ID));

  expect(getSequenceNumbers()).toEqual([1]);
});
