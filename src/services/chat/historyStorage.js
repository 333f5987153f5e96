// Keeps the latest page of each conversation on the device, for reading offline.
import {isAnyOf} from '@reduxjs/toolkit';

import {
  changesLoaded,
  HISTORY_PAGE_SIZE,
  historyRemoved,
  historyRestored,
  latestPageLoaded,
  messageReceived,
  selectHistory,
} from '../../store/messageHistorySlice';
import {entriesRemoved} from '../../store/outboxSlice';
import {selectCacheDirectory} from '../../store/sessionSlice';
import {deleteConversationImages, deleteMessageImages} from './messageImages';
import {selectMessageEntries} from './messageOutbox';
import {matchFrames} from './socketActions';

function getStorageKey(state, conversationId) {
  return `${selectCacheDirectory(state)}/messages/${conversationId}`;
}

/** Puts the stored history, which may be empty, in the store unless it is there already. */
export function restoreHistory(conversationId) {
  return async (dispatch, getState, {storage}) => {
    if (!selectHistory(getState(), conversationId)) {
      const messages = JSON.parse(await storage.getItem(getStorageKey(getState(), conversationId)));
      dispatch(historyRestored({conversationId, messages: messages ?? []}));
    }
  };
}

function storeHistory(conversationId) {
  return async (dispatch, getState, {storage}) => {
    const messages = selectHistory(getState(), conversationId)?.messages.slice(-HISTORY_PAGE_SIZE);
    if (messages) {
      await storage.setItem(getStorageKey(getState(), conversationId), JSON.stringify(messages));
    }
  };
}

/** Also discards the failed messages, which no screen could retry any more. */
export function deleteHistory(conversationId) {
  return async (dispatch, getState, {storage}) => {
    const failedEntries = selectMessageEntries(getState(), conversationId).filter(
      ({status}) => status === 'failed',
    );
    dispatch(historyRemoved({conversationId}));
    dispatch(entriesRemoved(failedEntries.map(({id}) => id)));
    await storage.removeItem(getStorageKey(getState(), conversationId));
    await dispatch(deleteConversationImages(conversationId));
  };
}

export function addHistoryListeners(startListening) {
  startListening({
    matcher: matchFrames('message:new', 'message:deleted'),
    async effect({payload: {message, isMuted}}, {dispatch, getState}) {
      const {conversationId} = message;
      // A busy, muted room that is not open would otherwise be stored again for each message.
      if (!isMuted && !selectHistory(getState(), conversationId)) {
        await dispatch(restoreHistory(conversationId));
      }
      dispatch(messageReceived({conversationId, message}));
    },
  });

  startListening({
    matcher: isAnyOf(latestPageLoaded, changesLoaded, messageReceived),
    async effect({payload: {conversationId, message, page}}, {dispatch}) {
      const deletedMessages = (page?.items ?? [message]).filter(item => item.deleted);
      await dispatch(storeHistory(conversationId));
      await Promise.all(deletedMessages.map(item => dispatch(deleteMessageImages(item))));
    },
  });
}
