import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual, useSelector} from 'react-redux';

import {selectMessageEntries} from '../../../services/chat/messageOutbox';
import {selectIsChatConnected} from '../../../store/chatSlice';

// Memoized, so that an unchanged entry does not re-render its row.
const convertEntryToMessage = weakMapMemoize((entry, senderId, outboxStatus) => ({
  ...entry.payload,
  clientMessageId: entry.id,
  senderId,
  sentAt: entry.createdAt,
  errorMessage: entry.errorMessage,
  outboxStatus,
}));

/** Returns the conversation's outbox entries in the shape of messages, with an `outboxStatus`. */
export function usePendingMessages(conversationId, senderId) {
  return useSelector(state => {
    const getStatus = ({status}) =>
      status === 'sending' && !selectIsChatConnected(state) ? 'queued' : status;

    return selectMessageEntries(state, conversationId).map(entry =>
      convertEntryToMessage(entry, senderId, getStatus(entry)),
    );
  }, shallowEqual);
}
