import {createSlice} from '@reduxjs/toolkit';

// A list, because a card link stays pending while its user opens a sign-in link.
const linkSlice = createSlice({
  name: 'pendingLinkPaths',
  initialState: [],
  reducers: {
    linkOpened: (paths, {payload: path}) => [...paths, path],
    linkHandled: (paths, {payload: handledPath}) => paths.filter(path => path !== handledPath),
  },
});

export const {linkOpened, linkHandled} = linkSlice.actions;
export const selectPendingLinkPaths = linkSlice.selectSlice;
export default linkSlice;
