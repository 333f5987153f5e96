import {createAction, createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {isRestored: false, token: null, user: null},
  reducers: {
    sessionStarted: (state, {payload: {token, user}}) => ({isRestored: true, token, user}),
    sessionEnded: () => ({isRestored: true, token: null, user: null}),
    accountUpdated(state, {payload: user}) {
      state.user = user;
    },
  },
  selectors: {
    selectIsSessionRestored: session => session.isRestored,
    selectToken: session => session.token,
    selectCurrentUser: session => session.user,
    // Prefixes of storage keys and file paths. The cache ends with the session, and the outbox
    // only with an explicit sign-out.
    selectCacheDirectory: session => `cache/${session.user?.id}`,
    selectOutboxDirectory: session => `outbox/${session.user?.id}`,
  },
});

/** The server answered 401 to the current token. */
export const sessionExpired = createAction('session/sessionExpired');

export const {sessionStarted, sessionEnded, accountUpdated} = sessionSlice.actions;
export const {
  selectIsSessionRestored,
  selectToken,
  selectCurrentUser,
  selectCacheDirectory,
  selectOutboxDirectory,
} = sessionSlice.selectors;
export default sessionSlice;
