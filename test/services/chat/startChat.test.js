import {waitFor} from '@testing-library/react-native';

import {api} from '../../../src/services/api';
import {frameReceived} from '../../../src/services/chat/socketActions';
import {selectIsChatConnected} from '../../../src/store/chatSlice';
import {selectToken} from '../../../src/store/sessionSlice';
import {setUpChatStore} from './setUpChatStore';

const environment = setUpChatStore();

const dispatch = action => environment.store.dispatch(action);

test('returning to the foreground tests the connection', async () => {
  dispatch(api.internalActions.onFocus());

  await waitFor(() => expect(environment.chatServer.getFrames('ping')).toHaveLength(1));
});

test('a dropped socket reconnects', async () => {
  environment.chatServer.dropSockets();

  await waitFor(() => expect(environment.chatServer.getFrames('auth')).toHaveLength(2));
  await waitFor(() => expect(selectIsChatConnected(environment.store.getState())).toBe(true));
});

test('a refused token ends the session', () => {
  dispatch(frameReceived({type: 'error', status: 401}));

  expect(selectToken(environment.store.getState())).toBeNull();
});
