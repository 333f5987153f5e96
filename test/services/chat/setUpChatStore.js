import {waitFor} from '@testing-library/react-native';

import {startChat} from '../../../src/services/chat/startChat';
import {selectIsChatConnected} from '../../../src/store/chatSlice';
import {deviceConnectivityChanged} from '../../../src/store/connectivitySlice';
import {createStore} from '../../../src/store/createStore';
import {sessionStarted} from '../../../src/store/sessionSlice';
import {startChatServer} from '../../standIns/startChatServer';
import {createConversation} from '../../support/chatFactories';
import {createAccount} from '../../support/factories';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

/** Extends the test environment with `chatServer`, a connected `store` and `restartStore()`. */
export function setUpChatStore() {
  const environment = setUpTestEnvironment();
  let stopChat;

  async function startStore() {
    const user = createAccount();
    const token = `token-of-${user.id}`;
    const store = createStore(environment.services);
    environment.store = store;
    store.dispatch(sessionStarted({token, user}));
    stopChat = store.dispatch(startChat(token));
    await waitFor(() => expect(selectIsChatConnected(store.getState())).toBe(true));
  }

  function stopStore() {
    stopChat();
    environment.store.dispatch(deviceConnectivityChanged(false));
  }

  environment.restartStore = () => {
    stopStore();
    return startStore();
  };
  beforeEach(() => {
    environment.chatServer = startChatServer(environment.server, [createConversation()]);
    return startStore();
  });
  afterEach(stopStore);

  return environment;
}
