import {waitFor} from '@testing-library/react-native';

import {queueReadMarker} from '../../../src/services/chat/readMarkerOutbox';
import {frameReceived} from '../../../src/services/chat/socketActions';
import {deviceConnectivityChanged} from '../../../src/store/connectivitySlice';
import {selectOutboxCount, selectOutboxEntries} from '../../../src/store/outboxSlice';
import {setUpChatStore} from './setUpChatStore';

const environment = setUpChatStore();
const conversationId = 'conversation-1';

const dispatch = action => environment.store.dispatch(action);
const getEntries = () => selectOutboxEntries(environment.store.getState());
const getSentNumbers = () =>
  environment.chatServer.getFrames('read').map(frame => frame.sequenceNumber);
const markRead = sequenceNumber => dispatch(queueReadMarker({conversationId, sequenceNumber}));

test('a read marker made offline is sent after a restart', async () => {
  dispatch(deviceConnectivityChanged(false));
  markRead(3);
  await waitFor(() => expect(environment.services.storage.setItem).toHaveBeenCalled());

  await environment.restartStore();

  await waitFor(() => expect(getSentNumbers()).toEqual([3]));
});

test('a burst sends only its first and its latest read marker', async () => {
  [1, 2, 3, 4].forEach(markRead);

  await waitFor(() => expect(getEntries()).toEqual([]));
  expect(getSentNumbers()).toEqual([1, 4]);
});

test('the count that follows a new message does not acknowledge a read marker', async () => {
  markRead(3);

  dispatch(
    frameReceived({
      type: 'unread',
      conversationId,
      lastReadSequenceNumber: 2,
      lastSequenceNumber: 4,
    }),
  );
  dispatch(deviceConnectivityChanged(false));

  await waitFor(() => expect(getEntries()).toMatchObject([{status: 'queued'}]));
});

test('a read marker does not count as an unsent change', () => {
  dispatch(deviceConnectivityChanged(false));

  markRead(3);

  expect(selectOutboxCount(environment.store.getState())).toBe(0);
});
