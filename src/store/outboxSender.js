import {isAnyOf} from '@reduxjs/toolkit';

import {getErrorMessage, isRefusal, OFFLINE_ERROR} from '../utils/errors';
import {SECOND_MS} from '../utils/dates';
import {hasReconnected, selectIsOnline} from './connectivitySlice';
import {
  entriesRemoved,
  entriesRestored,
  entriesUpdated,
  entryQueued,
  selectOutboxEntries,
} from './outboxSlice';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const isOutboxChange = isAnyOf(entryQueued, entriesRestored, entriesUpdated);

function selectSendableEntries(state) {
  const entries = selectIsOnline(state) ? selectOutboxEntries(state) : [];
  return entries.filter(entry => entry.status === 'queued');
}

/** Makes one attempt, and resolves with the delay before the queue's next attempt. */
async function attemptDelivery(entries, handler, dispatch) {
  const ids = entries.map(entry => entry.id);
  dispatch(entriesUpdated({ids, changes: {status: 'sending'}}));

  try {
    await dispatch(handler.sendEntries(entries));
    dispatch(entriesRemoved(ids));
    return handler.intervalMs ?? 0;
  } catch (error) {
    const attemptCount = entries[0].attemptCount + (error.code === OFFLINE_ERROR.code ? 0 : 1);

    // After a 404, the screen on which the user would retry a failed entry is gone too.
    if (isRefusal(error) && (!handler.maxAttempts || error.status === 404)) {
      dispatch(entriesRemoved(ids));
      if (handler.reportRefusal) {
        dispatch(handler.reportRefusal(entries, error));
      }
      return 0;
    }
    if (isRefusal(error) || attemptCount >= (handler.maxAttempts ?? Infinity)) {
      const errorMessage = getErrorMessage(error);
      dispatch(entriesUpdated({ids, changes: {status: 'failed', attemptCount, errorMessage}}));
      return 0;
    }
    dispatch(entriesUpdated({ids, changes: {status: 'queued', attemptCount}}));
    return Math.min(2 ** (attemptCount - 1) * SECOND_MS, MAX_RETRY_DELAY_MS);
  }
}

/** Sends each queue in order and independently of the others. */
export function addOutboxSender(startListening, handlersByType) {
  const activeQueueKeys = new Set();

  async function drainQueue(queueKey, {condition, dispatch, getState}) {
    const getQueue = () =>
      selectSendableEntries(getState()).filter(entry => entry.queueKey === queueKey);

    if (activeQueueKeys.has(queueKey)) {
      return;
    }
    activeQueueKeys.add(queueKey);
    try {
      for (let queue = getQueue(); queue.length > 0; queue = getQueue()) {
        const handler = handlersByType[queue[0].type];
        const batch = queue.slice(0, handler.batchSize ?? 1);
        const delayMs = await attemptDelivery(batch, handler, dispatch);
        if (delayMs > 0) {
          await condition(hasReconnected, delayMs);
        }
      }
    } finally {
      activeQueueKeys.delete(queueKey);
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      isOutboxChange(action) || hasReconnected(action, state, previousState),
    async effect(action, listenerApi) {
      const entries = selectSendableEntries(listenerApi.getState());
      const queueKeys = new Set(entries.map(entry => entry.queueKey));
      await Promise.all([...queueKeys].map(queueKey => drainQueue(queueKey, listenerApi)));
    },
  });
}
