import {combineReducers} from '@reduxjs/toolkit';

import {api} from '../services/api';
import connectivitySlice from './connectivitySlice';
import eventDownloadSlice from './eventDownloadSlice';
import linkSlice from './linkSlice';
import outboxSlice from './outboxSlice';
import sessionSlice, {sessionEnded} from './sessionSlice';

const reduceSlices = combineReducers({
  api: api.reducer,
  connectivity: connectivitySlice.reducer,
  eventDownloads: eventDownloadSlice.reducer,
  outbox: outboxSlice.reducer,
  pendingLinkPaths: linkSlice.reducer,
  session: sessionSlice.reducer,
});

/** Resets every slice that holds user data when the session ends. RTK Query resets its own. */
export function rootReducer(state, action) {
  if (sessionEnded.match(action)) {
    const {connectivity, pendingLinkPaths} = state;
    return reduceSlices({api: state.api, connectivity, pendingLinkPaths}, action);
  }
  return reduceSlices(state, action);
}
