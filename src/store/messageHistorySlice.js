import {createSlice, current} from '@reduxjs/toolkit';

/**
 * @typedef {object} MessageHistory
 * @property {import('../services/api/generated/schema').ChatMessage[]} messages Oldest first.
 * @property {?string} olderCursor
 * @property {?number} updatedSequenceNumber Every change up to it is applied. Only HTTP responses
 *   advance it, because frames skip what a disconnection hid. Null until the first response.
 * @property {string[]} hiddenSenderIds The blocked users whose messages the server omitted.
 */

export const HISTORY_PAGE_SIZE = 50;

/** Keeps the newest version of each message, so that duplicates and reordering are harmless. */
function mergeMessages(messages, incomingMessages) {
  const messagesById = new Map(messages.map(message => [message.id, message]));
  for (const message of incomingMessages) {
    const knownVersion = messagesById.get(message.id)?.updatedSequenceNumber ?? 0;
    if (message.updatedSequenceNumber > knownVersion) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort(
    (left, right) => left.sequenceNumber - right.sequenceNumber,
  );
}

/** Skips a change to a message of a page that is not loaded, which would leave a gap. */
function applyChanges({messages, olderCursor}, changes) {
  const firstSequenceNumber = olderCursor ? messages[0].sequenceNumber : 0;
  return mergeMessages(
    messages,
    changes.filter(message => message.sequenceNumber >= firstSequenceNumber),
  );
}

/** Ignores a response that arrives after its history was removed. */
function createHistoryReducer(updateHistory) {
  return (histories, {payload}) => {
    if (histories[payload.conversationId]) {
      updateHistory(histories[payload.conversationId], payload);
    }
  };
}

const messageHistorySlice = createSlice({
  name: 'messageHistories',
  initialState: {},
  reducers: {
    historyRestored(histories, {payload: {conversationId, messages}}) {
      histories[conversationId] ??= {
        messages,
        olderCursor: null,
        updatedSequenceNumber: null,
        hiddenSenderIds: [],
      };
    },
    historyRemoved(histories, {payload: {conversationId}}) {
      delete histories[conversationId];
    },
    latestPageLoaded: createHistoryReducer((history, {page}) => {
      const knownMessages = current(history.messages);
      const laterChanges = knownMessages.filter(
        message => message.updatedSequenceNumber > page.updatedSequenceNumber,
      );
      // Two synchronizations can overlap, and the second must not re-render the rows of the first.
      const isLoaded = history.updatedSequenceNumber !== null;
      const repeatedMessages = knownMessages.filter(
        ({id}) => isLoaded && page.items.some(item => item.id === id),
      );
      const messages = mergeMessages(repeatedMessages, page.items);
      history.messages = applyChanges({messages, olderCursor: page.nextCursor}, laterChanges);
      history.olderCursor = page.nextCursor;
      history.updatedSequenceNumber = page.updatedSequenceNumber;
      history.hiddenSenderIds = page.hiddenSenderIds;
    }),
    olderPageLoaded: createHistoryReducer((history, {cursor, page}) => {
      if (cursor === history.olderCursor) {
        history.messages = mergeMessages(current(history.messages), page.items);
        history.olderCursor = page.nextCursor;
      }
    }),
    changesLoaded: createHistoryReducer((history, {page}) => {
      history.messages = applyChanges(current(history), page.items);
      const lastChange = page.nextCursor ? page.items.at(-1) : page;
      history.updatedSequenceNumber = lastChange.updatedSequenceNumber;
    }),
    messageReceived: createHistoryReducer((history, {message}) => {
      const messages = applyChanges(current(history), [message]);
      const isLoaded = history.updatedSequenceNumber !== null;
      history.messages = isLoaded ? messages : messages.slice(-HISTORY_PAGE_SIZE);
    }),
  },
  selectors: {
    /** @returns {MessageHistory | undefined} */
    selectHistory: (histories, conversationId) => histories[conversationId],
  },
});

export const {
  historyRestored,
  historyRemoved,
  latestPageLoaded,
  olderPageLoaded,
  changesLoaded,
  messageReceived,
} = messageHistorySlice.actions;
export const {selectHistory} = messageHistorySlice.selectors;
export default messageHistorySlice;
