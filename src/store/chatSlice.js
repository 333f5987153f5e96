import {createSlice} from '@reduxjs/toolkit';

import {matchFrames, socketClosed} from '../services/chat/socketActions';

function removeTypingUser(state, conversationId, userId) {
  delete state.typingNames[conversationId]?.[userId];
}

const chatSlice = createSlice({
  name: 'chat',
  initialState: {
    isConnected: false,
    activeConversationId: null,
    // By conversation id, then by user id.
    typingNames: {},
    // `{progress, imageId?}` by outbox entry id.
    uploads: {},
  },
  reducers: {
    conversationFocused(state, {payload: conversationId}) {
      state.activeConversationId = conversationId;
    },
    conversationBlurred(state, {payload: conversationId}) {
      if (state.activeConversationId === conversationId) {
        state.activeConversationId = null;
      }
    },
    typingExpired(state, {payload: {conversationId, userId}}) {
      removeTypingUser(state, conversationId, userId);
    },
    uploadUpdated(state, {payload: {entryId, upload}}) {
      state.uploads[entryId] = upload;
    },
    uploadRemoved(state, {payload: entryId}) {
      delete state.uploads[entryId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(socketClosed, state => {
        state.isConnected = false;
        state.typingNames = {};
      })
      .addMatcher(matchFrames('auth:success'), state => {
        state.isConnected = true;
      })
      .addMatcher(matchFrames('typing'), (state, {payload: {conversationId, userId, userName}}) => {
        state.typingNames[conversationId] ??= {};
        state.typingNames[conversationId][userId] = userName;
      })
      .addMatcher(matchFrames('message:new'), (state, {payload: {message}}) =>
        removeTypingUser(state, message.conversationId, message.senderId),
      ),
  selectors: {
    selectIsChatConnected: chat => chat.isConnected,
    /** The conversation that is on screen while the app is in the foreground. */
    selectActiveConversationId: chat => chat.activeConversationId,
    selectTypingNames: (chat, conversationId) =>
      Object.values(chat.typingNames[conversationId] ?? {}),
    selectUpload: (chat, entryId) => chat.uploads[entryId],
  },
});

export const {
  conversationFocused,
  conversationBlurred,
  typingExpired,
  uploadUpdated,
  uploadRemoved,
} = chatSlice.actions;
export const {selectIsChatConnected, selectActiveConversationId, selectTypingNames, selectUpload} =
  chatSlice.selectors;
export default chatSlice;
