// Messages wait in the outbox. An entry's id is the message's `clientMessageId`.
import {addListener, isAnyOf, nanoid} from '@reduxjs/toolkit';

import {
  selectIsChatConnected,
  selectUpload,
  uploadRemoved,
  uploadUpdated,
} from '../../store/chatSlice';
import {deviceConnectivityChanged} from '../../store/connectivitySlice';
import {changesLoaded, latestPageLoaded, messageReceived} from '../../store/messageHistorySlice';
import {
  entriesRemoved,
  entryQueued,
  selectOutboxEntries,
  selectOutboxEntry,
} from '../../store/outboxSlice';
import {selectOutboxDirectory} from '../../store/sessionSlice';
import {SECOND_MS} from '../../utils/dates';
import {OFFLINE_ERROR, TIMEOUT_ERROR} from '../../utils/errors';
import {uploadFile} from '../api/transfers';
import {matchFrames, sendFrame, socketClosed} from './socketActions';

// Longer than the socket's response timeout, so that a dead connection counts as time offline.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

const getQueueKey = conversationId => `message/${conversationId}`;

export function selectMessageEntries(state, conversationId) {
  const queueKey = getQueueKey(conversationId);
  return selectOutboxEntries(state).filter(entry => entry.queueKey === queueKey);
}

/** `imageFile` is an optional, compressed LocalFile. */
export function queueMessage({conversationId, body, imageFile}) {
  return async (dispatch, getState, {fileSystem}) => {
    const id = nanoid();
    let image = null;
    if (imageFile) {
      const {uri, name, type, width, height} = imageFile;
      const outboxPath = `${selectOutboxDirectory(getState())}/${id}.jpg`;
      await fileSystem.copyFile(uri, outboxPath);
      image = {outboxPath, name, type, width, height};
    }
    const payload = {conversationId, body, image};
    dispatch(entryQueued({id, type: 'message', queueKey: getQueueKey(conversationId), payload}));
  };
}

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
 * Rejects with OFFLINE_ERROR once the entry is discarded or the device goes offline, because a
 * stalled `upload` would block the conversation's queue until its timeout.
 */
function uploadEntryFile(entryId, upload) {
  return async dispatch => {
    const controller = new AbortController();
    const unsubscribe = dispatch(
      addListener({
        predicate: (action, state) =>
          !selectOutboxEntry(state, entryId) || !state.connectivity.isDeviceOnline,
        effect: () => controller.abort(),
      }),
    );
    try {
      return await dispatch(uploadFile({...upload, signal: controller.signal}));
    } catch (error) {
      throw controller.signal.aborted ? OFFLINE_ERROR : error;
    } finally {
      unsubscribe();
    }
  };
}

/** Resolves with the image's id. A retry reuses an upload that succeeded. */
function uploadImage({id: entryId, payload: {conversationId, image}}) {
  return async (dispatch, getState, {fileSystem}) => {
    const uploadedId = selectUpload(getState(), entryId)?.imageId;
    if (uploadedId) {
      return uploadedId;
    }
    const {id: imageId} = await dispatch(
      uploadEntryFile(entryId, {
        url: `/conversations/${conversationId}/images`,
        file: {...image, uri: await fileSystem.getFileUri(image.outboxPath)},
        onProgress: progress => dispatch(uploadUpdated({entryId, upload: {progress}})),
      }),
    );
    dispatch(uploadUpdated({entryId, upload: {progress: 1, imageId}}));
    return imageId;
  };
}

/** Resolves when the server acknowledges `frame`, or rejects with an ApiError. */
function sendAcknowledgedFrame(frame) {
  const isReply = action =>
    matchFrames('message:new', 'error')(action) &&
    (action.payload.clientMessageId ?? action.payload.message?.clientMessageId) ===
      frame.clientMessageId;

  return async dispatch => {
    const pendingReply = dispatch(waitForAction(isAnyOf(isReply, socketClosed)));
    dispatch(sendFrame(frame));
    const reply = await pendingReply;

    if (reply === null) {
      throw TIMEOUT_ERROR;
    }
    if (socketClosed.match(reply)) {
      throw OFFLINE_ERROR;
    }
    if (reply.payload.code === 'upload_expired') {
      dispatch(uploadRemoved(frame.clientMessageId));
    }
    if (reply.payload.type === 'error') {
      throw reply.payload;
    }
  };
}

function sendMessageEntry(entry) {
  return async (dispatch, getState) => {
    const {conversationId, body, image} = entry.payload;
    const imageId = image && (await dispatch(uploadImage(entry)));

    if (!selectIsChatConnected(getState())) {
      await dispatch(
        waitForAction(isAnyOf(matchFrames('auth:success'), deviceConnectivityChanged)),
      );
    }
    // The user can discard the entry, or sign out, during the upload and the wait.
    if (!selectIsChatConnected(getState()) || !selectOutboxEntry(getState(), entry.id)) {
      throw OFFLINE_ERROR;
    }
    const frame = {type: 'message:send', conversationId, clientMessageId: entry.id, body, imageId};
    await dispatch(sendAcknowledgedFrame(frame));
  };
}

/** @type {import('../../store/outboxHandlers').OutboxHandler} */
export const messageOutboxHandler = {
  maxAttempts: 3,
  sendEntries: ([entry]) => sendMessageEntry(entry),
};

export function addOutboxCleanup(startListening) {
  // A message whose acknowledgement was lost can reach the history first.
  startListening({
    matcher: isAnyOf(latestPageLoaded, changesLoaded, messageReceived),
    effect({payload: {message, page}}, {dispatch, getState}) {
      const deliveredIds = (page?.items ?? [message])
        .map(item => item.clientMessageId)
        .filter(id => selectOutboxEntry(getState(), id)?.type === 'message');
      if (deliveredIds.length > 0) {
        dispatch(entriesRemoved(deliveredIds));
      }
    },
  });

  startListening({
    actionCreator: entriesRemoved,
    async effect({payload: ids}, {dispatch, extra: {fileSystem}, getOriginalState}) {
      const imageEntries = ids
        .map(id => selectOutboxEntry(getOriginalState(), id))
        .filter(entry => entry?.type === 'message' && entry.payload.image);
      for (const entry of imageEntries) {
        dispatch(uploadRemoved(entry.id));
        await fileSystem.deletePath(entry.payload.image.outboxPath);
      }
    },
  });
}
