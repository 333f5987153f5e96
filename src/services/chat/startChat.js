import {addListener} from '@reduxjs/toolkit';

import {typingExpired} from '../../store/chatSlice';
import {
  deviceConnectivityChanged,
  hasReconnected,
  serverReachabilityChanged,
} from '../../store/connectivitySlice';
import {sessionExpired} from '../../store/sessionSlice';
import {SECOND_MS} from '../../utils/dates';
import {api} from '../api';
import {addConversationCacheListeners} from './conversationCacheListeners';
import {createSocketClient} from './createSocketClient';
import {addHistoryListeners} from './historyStorage';
import {addOutboxCleanup} from './messageOutbox';
import {frameReceived, matchFrames, sendFrame, socketClosed} from './socketActions';

const TYPING_TIMEOUT_MS = 5 * SECOND_MS;

function addConnectionListeners(startListening, client) {
  startListening({
    actionCreator: sendFrame,
    effect: action => client.sendFrame(action.payload),
  });

  startListening({
    predicate: (action, state, previousState) =>
      deviceConnectivityChanged.match(action) ||
      api.internalActions.onFocus.match(action) ||
      hasReconnected(action, state, previousState),
    effect: (action, {getState}) =>
      getState().connectivity.isDeviceOnline ? client.connectSocket() : client.disconnectSocket(),
  });

  startListening({
    matcher: matchFrames('auth:success'),
    effect: (action, {dispatch}) => dispatch(serverReachabilityChanged(true)),
  });

  startListening({
    predicate: action => matchFrames('error')(action) && action.payload.status === 401,
    effect: (action, {dispatch}) => dispatch(sessionExpired()),
  });
}

function addTypingExpiry(startListening) {
  const isTypingFrame = matchFrames('typing');

  startListening({
    matcher: isTypingFrame,
    async effect({payload: {conversationId, userId}}, {condition, dispatch}) {
      const isRenewal = action =>
        isTypingFrame(action) &&
        action.payload.conversationId === conversationId &&
        action.payload.userId === userId;
      if (!(await condition(isRenewal, TYPING_TIMEOUT_MS))) {
        dispatch(typingExpired({conversationId, userId}));
      }
    },
  });
}

/** Connects the socket of the session with `token` to the store. Returns the cleanup function. */
export function startChat(token) {
  return (dispatch, getState, {serverUrl, WebSocket}) => {
    const client = createSocketClient({
      WebSocket,
      url: `${serverUrl.replace(/^http/, 'ws')}/ws`,
      token,
      onFrame: frame => dispatch(frameReceived(frame)),
      onClose: () => dispatch(socketClosed()),
    });

    const unsubscribeFunctions = [];
    const startListening = options => unsubscribeFunctions.push(dispatch(addListener(options)));
    addConnectionListeners(startListening, client);
    addTypingExpiry(startListening);
    addHistoryListeners(startListening);
    addConversationCacheListeners(startListening);
    addOutboxCleanup(startListening);

    if (getState().connectivity.isDeviceOnline) {
      client.connectSocket();
    }
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe({cancelActive: true}));
      client.disconnectSocket();
    };
  };
}
