import {shallowEqual} from 'react-redux';

import {
  changesLoaded,
  HISTORY_PAGE_SIZE,
  latestPageLoaded,
  olderPageLoaded,
  selectHistory,
} from '../../store/messageHistorySlice';
import {sendRequest} from '../api/request';
import {restoreHistory} from './historyStorage';

const CHANGE_PAGE_SIZE = 100;
// After more changes than this, the history restarts at its latest page and the rest is paged in.
const MAX_SYNCED_CHANGE_COUNT = 1000;

function fetchHistoryPage(conversationId, cursor) {
  const params = {cursor, limit: HISTORY_PAGE_SIZE};
  return sendRequest({
    url: `/conversations/${encodeURIComponent(conversationId)}/messages`,
    params,
  });
}

function fetchChanges(conversationId, after) {
  const params = {after, limit: CHANGE_PAGE_SIZE};
  return sendRequest({url: `/conversations/${conversationId}/message-changes`, params});
}

function loadLatestPage(conversationId) {
  return async dispatch => {
    const page = await dispatch(fetchHistoryPage(conversationId));
    dispatch(latestPageLoaded({conversationId, page}));
    return page;
  };
}

function loadChanges(conversationId) {
  return async (dispatch, getState) => {
    const history = selectHistory(getState(), conversationId);
    const after = history?.updatedSequenceNumber ?? null;
    if (after === null) {
      return dispatch(loadLatestPage(conversationId));
    }

    const page = await dispatch(fetchChanges(conversationId, after));
    const hasSameBlocks = shallowEqual(page.hiddenSenderIds, history.hiddenSenderIds);
    if (!hasSameBlocks || page.updatedSequenceNumber - after > MAX_SYNCED_CHANGE_COUNT) {
      return dispatch(loadLatestPage(conversationId));
    }
    dispatch(changesLoaded({conversationId, page}));
    return page.nextCursor ? dispatch(loadChanges(conversationId)) : page;
  };
}

/**
 * Fetches every message and deletion that the history lacks. Resolves with the sequence numbers
 * that enclose the unread messages, as `{lastReadSequenceNumber, lastSequenceNumber}`.
 */
export function syncMessages(conversationId) {
  return async (dispatch, getState) => {
    await dispatch(restoreHistory(conversationId));
    const {lastReadSequenceNumber} = await dispatch(loadChanges(conversationId));
    const lastMessage = selectHistory(getState(), conversationId)?.messages.at(-1);
    return {lastReadSequenceNumber, lastSequenceNumber: lastMessage?.sequenceNumber ?? 0};
  };
}

export function loadOlderMessages(conversationId, cursor) {
  return async dispatch => {
    const page = await dispatch(fetchHistoryPage(conversationId, cursor));
    dispatch(olderPageLoaded({conversationId, cursor, page}));
  };
}
