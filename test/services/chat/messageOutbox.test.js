import {waitFor} from '@testing-library/react-native';

import {deleteHistory} from '../../../src/services/chat/historyStorage';
import {queueMessage} from '../../../src/services/chat/messageOutbox';
import {deviceConnectivityChanged} from '../../../src/store/connectivitySlice';
import {entriesRemoved, selectOutboxEntries} from '../../../src/store/outboxSlice';
import {sessionEnded} from '../../../src/store/sessionSlice';
import {PICKED_IMAGE} from '../../standIns/createTestServices';
import {setUpChatStore} from './setUpChatStore';

const UPLOAD_ROUTE = 'POST /conversations/conversation-1/images';

const environment = setUpChatStore();

const getEntries = () => selectOutboxEntries(environment.store.getState());
const setIsOnline = isOnline => environment.store.dispatch(deviceConnectivityChanged(isOnline));

function queueText(body, imageFile) {
  return environment.store.dispatch(
    queueMessage({conversationId: 'conversation-1', body, imageFile}),
  );
}

async function queueStalledPhoto() {
  environment.server.setUnresponsive(UPLOAD_ROUTE);
  await queueText('Chart', PICKED_IMAGE);
  await waitFor(() => expect(environment.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
}

function waitUntilDelivered() {
  return waitFor(() => expect(getEntries()).toEqual([]));
}

test('messages queued offline are delivered in order', async () => {
  setIsOnline(false);
  await queueText('First');
  await queueText('Second');

  setIsOnline(true);

  await waitUntilDelivered();
  expect(environment.chatServer.getBodies()).toEqual(['First', 'Second']);
});

test('a disconnection before the acknowledgement uses no try', async () => {
  await queueText('Hello');

  setIsOnline(false);

  await waitFor(() => expect(getEntries()).toMatchObject([{status: 'queued', attemptCount: 0}]));
});

test('a message fails after 3 tries with the same id', async () => {
  environment.chatServer.setSendError({status: 503, code: 'unavailable', message: 'Busy.'});

  await queueText('Hello');

  await waitFor(() => expect(getEntries()[0].status).toBe('failed'));
  const sentIds = environment.chatServer
    .getFrames('message:send')
    .map(frame => frame.clientMessageId);
  expect(sentIds).toEqual(Array(3).fill(getEntries()[0].id));
});

test('a failed message does not block the next one', async () => {
  environment.chatServer.setSendError({status: 422, code: 'invalid_input', message: 'Invalid.'});
  await queueText('Refused');
  await waitFor(() => expect(getEntries()[0].status).toBe('failed'));
  environment.chatServer.setSendError(null);

  await queueText('Accepted');

  await waitFor(() => expect(environment.chatServer.getBodies()).toEqual(['Accepted']));
});

test('a message to a conversation that is gone leaves the outbox', async () => {
  environment.chatServer.setSendError({status: 404, code: 'not_found', message: 'Gone.'});

  await queueText('Hello');

  await waitFor(() => expect(getEntries()).toEqual([]));
});

test('leaving a conversation discards its failed messages', async () => {
  environment.chatServer.setSendError({status: 422, code: 'invalid_input', message: 'Invalid.'});
  await queueText('Refused');
  await waitFor(() => expect(getEntries()[0].status).toBe('failed'));

  await environment.store.dispatch(deleteHistory('conversation-1'));

  expect(getEntries()).toEqual([]);
});

test('a queued photo survives a restart', async () => {
  environment.server.setResponse(UPLOAD_ROUTE, {id: 'image-1'});
  setIsOnline(false);
  await queueText('Chart', PICKED_IMAGE);
  await waitFor(() => expect(environment.services.storage.setItem).toHaveBeenCalled());

  await environment.restartStore();

  await waitFor(() =>
    expect(environment.chatServer.getFrames('message:send')).toMatchObject([
      {body: 'Chart', imageId: 'image-1'},
    ]),
  );
});

test('discarding a photo deletes its file', async () => {
  setIsOnline(false);
  await queueText('', PICKED_IMAGE);
  const [{id, payload}] = getEntries();

  environment.store.dispatch(entriesRemoved([id]));

  expect(environment.services.fileSystem.deletePath).toHaveBeenCalledWith(payload.image.outboxPath);
});

test('discarding a stalled photo releases the next message', async () => {
  await queueStalledPhoto();
  await queueText('Next');

  environment.store.dispatch(entriesRemoved([getEntries()[0].id]));

  await waitFor(() => expect(environment.chatServer.getBodies()).toEqual(['Next']));
});

test('an upload that stalled on a lost network restarts on the next one', async () => {
  await queueStalledPhoto();
  setIsOnline(false);
  environment.server.setResponse(UPLOAD_ROUTE, {id: 'image-1'});

  setIsOnline(true);

  await waitFor(() => expect(environment.chatServer.getBodies()).toEqual(['Chart']));
});

test('a photo that is queued as the session ends stays out of the next outbox', async () => {
  const pendingEntry = queueText('Chart', PICKED_IMAGE);

  environment.store.dispatch(sessionEnded());

  await pendingEntry;
  expect(getEntries()).toEqual([]);
});
