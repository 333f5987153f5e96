// Messages wait in the outbox. An entry's id is the message's `clientMessageId`.
import {addListener, isAnyOf, nanoid} from '@reduxjs/toolkit';

import {showToast} from '../../components/feedback/toast';
import {selectUpload, uploadRemoved, uploadUpdated} from '../../store/chatSlice';
import {changesLoaded, latestPageLoaded, messageReceived} from '../../store/messageHistorySlice';
import {
  entriesRemoved,
  entryQueued,
  selectOutboxEntries,
  selectOutboxEntry,
} from '../../store/outboxSlice';
import {selectOutboxDirectory} from '../../store/sessionSlice';
import {OFFLINE_ERROR} from '../../utils/errors';
import {uploadFile} from '../api/transfers';
import {sendAcknowledgedFrame} from './acknowledgedFrames';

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

function sendMessageEntry(entry) {
  const isReply = frame => (frame.clientMessageId ?? frame.message?.clientMessageId) === entry.id;

  return async dispatch => {
    const {conversationId, body, image} = entry.payload;
    const imageId = image && (await dispatch(uploadImage(entry)));
    const frame = {type: 'message:send', conversationId, clientMessageId: entry.id, body, imageId};
    try {
      await dispatch(sendAcknowledgedFrame(entry.id, frame, isReply));
    } catch (error) {
      if (error.code === 'upload_expired') {
        dispatch(uploadRemoved(entry.id));
      }
      throw error;
    }
  };
}

/** @type {import('../../store/outboxHandlers').OutboxHandler} */
export const messageOutboxHandler = {
  maxAttempts: 3,
  sendEntries: ([entry]) => sendMessageEntry(entry),
  reportRefusal: () => () =>
    showToast({
      message: 'A message wasn’t sent, because you’re no longer in that conversation.',
      tone: 'danger',
    }),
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
