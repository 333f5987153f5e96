// These cannot be outbox entries: the outbox belongs to a user and ends with the sign-out.
import {sendRequest} from '../services/api/request';

const STORAGE_KEY_PREFIX = 'session/revocations/';

export function scheduleRevocation(sessionId) {
  return (dispatch, getState, {storage}) =>
    storage.setItem(STORAGE_KEY_PREFIX + sessionId, sessionId);
}

/** Revokes each signed-out session on the server. One that fails stays scheduled. */
export function sendRevocations() {
  return async (dispatch, getState, {storage}) => {
    async function sendRevocation(key) {
      const sessionId = key.slice(STORAGE_KEY_PREFIX.length);
      await dispatch(sendRequest({url: '/auth/logout', method: 'POST', body: {sessionId}}));
      await storage.removeItem(key);
    }

    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(STORAGE_KEY_PREFIX));
    await Promise.allSettled(keys.map(sendRevocation));
  };
}
