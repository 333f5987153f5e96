import {baseApi} from '../services/api/baseApi';
import {getAuthorizationHeaders, sendRequest} from '../services/api/request';
import {scheduleRevocation} from './sessionRevocations';
import {
  accountUpdated,
  selectCacheDirectory,
  selectCurrentUser,
  selectOutboxDirectory,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

const ACCOUNT_STORAGE_KEY = 'session/account';

/** Takes the `{token, user}` that a sign-in endpoint returned. */
export function startSession({token, user}) {
  return async (dispatch, getState, {keychain, storage}) => {
    const previousUser = selectCurrentUser(getState());
    if (previousUser?.sessionId === user.sessionId) {
      await dispatch(storeAccount(user));
      return;
    }
    if (previousUser) {
      await dispatch(signOut({keepsOutbox: true}));
    }
    await storage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(user));
    await keychain.setToken(token);
    dispatch(sessionStarted({token, user}));
  };
}

export function storeAccount(user) {
  return async (dispatch, getState, {storage}) => {
    if (selectCurrentUser(getState())?.id === user.id) {
      dispatch(accountUpdated(user));
      await storage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(user));
    }
  };
}

export function restoreSession() {
  return async (dispatch, getState, {keychain, storage}) => {
    try {
      const token = await keychain.getToken();
      if (!token) {
        dispatch(sessionEnded());
        return;
      }
      // The iOS keychain outlives a reinstallation, and the storage does not.
      const user =
        JSON.parse(await storage.getItem(ACCOUNT_STORAGE_KEY)) ??
        (await dispatch(sendRequest({url: '/me', headers: getAuthorizationHeaders(token)})));
      await storage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(user));
      dispatch(sessionStarted({token, user}));
    } catch {
      // Signing in again replaces a token that is unreadable or refused.
      dispatch(sessionEnded());
    }
  };
}

/** Ends the session on the device at once, and on the server as soon as it is reachable. */
export function signOut({keepsOutbox = false} = {}) {
  return async (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    // A 401 may already have ended the session.
    if (user) {
      await dispatch(scheduleRevocation(user.sessionId));
      await dispatch(endSession({keepsOutbox}));
    }
  };
}

/** Deletes the account on the server, and then its data on the device. */
export function deleteAccount({erasesMessages}) {
  return async (dispatch, getState) => {
    // The server closes the socket, which can end the session before the response arrives.
    const directories = [selectCacheDirectory(getState()), selectOutboxDirectory(getState())];
    await dispatch(sendRequest({url: '/me', method: 'DELETE', params: {erasesMessages}}));
    await dispatch(clearSession(directories));
  };
}

/** Returns to Sign in and deletes the user's data from the device. */
export function endSession({keepsOutbox}) {
  return (dispatch, getState) => {
    const directories = [selectCacheDirectory(getState())];
    if (!keepsOutbox) {
      directories.push(selectOutboxDirectory(getState()));
    }
    return dispatch(clearSession(directories));
  };
}

/** Deletes the storage keys and the files under each of `directories`. */
export function deleteDeviceData(directories) {
  return async (dispatch, getState, {fileSystem, storage}) => {
    const keys = (await storage.getAllKeys()).filter(key =>
      directories.some(directory => key.startsWith(`${directory}/`)),
    );
    await Promise.all([
      storage.removeMany(keys),
      fileSystem.deleteTemporaryFiles(),
      ...directories.map(directory => fileSystem.deletePath(directory)),
    ]);
  };
}

function clearSession(directories) {
  return async (dispatch, getState, {keychain, notifications, storage}) => {
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());

    await keychain.deleteToken();
    await Promise.all([
      storage.removeItem(ACCOUNT_STORAGE_KEY),
      dispatch(deleteDeviceData(directories)),
      notifications.cancelAllNotifications(),
      notifications.setBadgeCount(0),
    ]);
  };
}
