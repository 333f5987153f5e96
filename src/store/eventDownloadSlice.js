import {createSlice} from '@reduxjs/toolkit';

// The progress of each running download by event id. A download outlives its screen.
const eventDownloadSlice = createSlice({
  name: 'eventDownloads',
  initialState: {},
  reducers: {
    downloadProgressed(state, {payload: {eventId, progress}}) {
      state[eventId] = progress;
    },
    downloadEnded(state, {payload: eventId}) {
      delete state[eventId];
    },
  },
  selectors: {selectDownloadProgress: (state, eventId) => state[eventId]},
});

export const {downloadProgressed, downloadEnded} = eventDownloadSlice.actions;
export const {selectDownloadProgress} = eventDownloadSlice.selectors;
export default eventDownloadSlice;
