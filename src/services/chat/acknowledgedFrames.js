// Sends an outbox entry as a socket frame, and waits for the server's reply.
import {addListener, isAnyOf} from '@reduxjs/toolkit';

import {selectIsChatConnected} from '../../store/chatSlice';
import {deviceConnectivityChanged} from '../../store/connectivitySlice';
import {selectOutboxEntry} from '../../store/outboxSlice';
import {SECOND_MS} from '../../utils/dates';
import {OFFLINE_ERROR, TIMEOUT_ERROR} from '../../utils/errors';
import {frameReceived, matchFrames, sendFrame, socketClosed} from './socketActions';

// Longer than the socket's response timeout, so that a dead connection counts as time offline.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves with the next action that matches `predicate`, or with null after the timeout. */
function waitForAction(predicate) {
  return dispatch =>
    new Promise(resolve => {
      const timer = setTimeout(() => finishWaiting(null), ACKNOWLEDGEMENT_TIMEOUT_MS);
      const unsubscribe = dispatch(addListener({predicate, effect: finishWaiting}));

      function finishWaiting(action) {
        clearTimeout(timer);
        unsubscribe();
        resolve(action);
      }
    });
}

/**
 * Resolves when a frame that matches `isReply(serverFrame)` arrives. Rejects with that frame if it
 * is an `error`, or with another ApiError if none arrives.
 */
export function sendAcknowledgedFrame(entryId, frame, isReply) {
  const isReplyAction = action => frameReceived.match(action) && isReply(action.payload);

  return async (dispatch, getState) => {
    if (!selectIsChatConnected(getState())) {
      await dispatch(
        waitForAction(isAnyOf(matchFrames('auth:success'), deviceConnectivityChanged)),
      );
    }
    // The user can discard the entry, or sign out, during an upload or the wait.
    if (!selectIsChatConnected(getState()) || !selectOutboxEntry(getState(), entryId)) {
      throw OFFLINE_ERROR;
    }

    const pendingReply = dispatch(waitForAction(isAnyOf(isReplyAction, socketClosed)));
    dispatch(sendFrame(frame));
    const reply = await pendingReply;

    if (reply === null) {
      throw TIMEOUT_ERROR;
    }
    if (socketClosed.match(reply)) {
      throw OFFLINE_ERROR;
    }
    if (reply.payload.type === 'error') {
      throw reply.payload;
    }
  };
}
