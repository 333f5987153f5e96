import {combineReducers} from '@reduxjs/toolkit';

import {api} from '../services/api';
import chatSlice from './chatSlice';
import connectivitySlice from './connectivitySlice';
import eventDownloadSlice from './eventDownloadSlice';
import linkSlice from './linkSlice';
import messageHistorySlice from './messageHistorySlice';
import outboxSlice, {entryQueued} from './outboxSlice';
import sessionSlice, {sessionEnded} from './sessionSlice';
import ticketListSlice from './ticketListSlice';

const reduceSlices = combineReducers({
  api: api.reducer,
  chat: chatSlice.reducer,
  connectivity: connectivitySlice.reducer,
  eventDownloads: eventDownloadSlice.reducer,
  messageHistories: messageHistorySlice.reducer,
  outbox: outboxSlice.reducer,
  pendingLinkPaths: linkSlice.reducer,
  session: sessionSlice.reducer,
  ticketLists: ticketListSlice.reducer,
});

/** Resets every slice that holds user data when the session ends. RTK Query resets its own. */
export function rootReducer(state, action) {
  if (sessionEnded.match(action)) {
    const {connectivity, pendingLinkPaths} = state;
    return reduceSlices({api: state.api, connectivity, pendingLinkPaths}, action);
  }
  // A save or scan that finishes after the session ended must not reach the next user's outbox.
  if (entryQueued.match(action) && !state.session.user) {
    return state;
  }
  return reduceSlices(state, action);
}
