// Applies frames to the cached conversation lists, conversation details and unread summary.
import {selectCurrentUser} from '../../store/sessionSlice';
import {api} from '../api';

const {selectCachedArgsForQuery, updateQueryData} = api.util;
const selectUnfilteredList = api.endpoints.listConversations.select({});

function findConversation({data}, predicate) {
  return data?.pages.flatMap(page => page.items).find(predicate);
}

/** Returns a conversation of the loaded pages of the unfiltered list. */
export function selectListedConversation(state, predicate) {
  return findConversation(selectUnfilteredList(state), predicate);
}

/** Calls `updateConversation(draft)` for every cached copy of the conversation. */
function updateCachedCopies(conversationId, updateConversation) {
  const updateMatch = conversations =>
    conversations.filter(({id}) => id === conversationId).forEach(updateConversation);

  return (dispatch, getState) => {
    for (const listArguments of selectCachedArgsForQuery(getState(), 'listConversations')) {
      dispatch(
        updateQueryData('listConversations', listArguments, ({pages}) =>
          pages.forEach(page => updateMatch(page.items)),
        ),
      );
    }
    dispatch(updateQueryData('getConversation', {conversationId}, detail => updateMatch([detail])));
    dispatch(
      updateQueryData('getUnreadSummary', undefined, summary => updateMatch(summary.conversations)),
    );
  };
}

/** The server's summary omits a conversation that had nothing unread. */
function addToUnreadSummary({conversationId, sequenceNumber}) {
  return updateQueryData('getUnreadSummary', undefined, ({conversations}) => {
    if (!conversations.some(({id}) => id === conversationId)) {
      conversations.push({
        id: conversationId,
        isMuted: false,
        unreadCount: 0,
        lastSequenceNumber: sequenceNumber - 1,
        lastReadSequenceNumber: 0,
      });
    }
  });
}

/** Returns whether a cached list should show the frame's conversation and has not loaded it. */
export function selectIsMissingFromList(state, {message, conversationType}) {
  return selectCachedArgsForQuery(state, 'listConversations')
    .filter(({query, type = conversationType}) => !query && type === conversationType)
    .map(listArguments => api.endpoints.listConversations.select(listArguments)(state))
    .some(list => !findConversation(list, ({id}) => id === message.conversationId));
}

function createPreview({id, senderId, sender, body, image, deleted}) {
  return {id, senderId, senderName: sender.name, body, hasImage: Boolean(image), deleted};
}

export function applyNewMessage({message, isMuted}) {
  return (dispatch, getState) => {
    const isUnread = message.senderId !== selectCurrentUser(getState())?.id && !message.deleted;
    if (isUnread && !isMuted) {
      dispatch(addToUnreadSummary(message));
    }
    dispatch(
      updateCachedCopies(message.conversationId, conversation => {
        if (message.sequenceNumber > conversation.lastSequenceNumber) {
          conversation.lastSequenceNumber = message.sequenceNumber;
          conversation.lastMessage = createPreview(message);
          conversation.lastMessageAt = message.sentAt;
          conversation.unreadCount += isUnread ? 1 : 0;
        }
      }),
    );
  };
}

export function applyDeletedMessage({message}) {
  return (dispatch, getState) => {
    const isOwn = message.senderId === selectCurrentUser(getState())?.id;
    dispatch(
      updateCachedCopies(message.conversationId, conversation => {
        if (conversation.lastMessage?.id === message.id) {
          conversation.lastMessage = createPreview(message);
        }
        if (!isOwn && message.sequenceNumber > conversation.lastReadSequenceNumber) {
          conversation.unreadCount = Math.max(conversation.unreadCount - 1, 0);
        }
      }),
    );
  };
}

export function applyUnreadCount(frame) {
  return updateCachedCopies(frame.conversationId, conversation => {
    // The count includes messages whose frames follow, and which are counted when they arrive.
    const inFlightCount = Math.max(frame.lastSequenceNumber - conversation.lastSequenceNumber, 0);
    // A frame with an older marker predates a `read` frame that is still on its way.
    if (frame.lastReadSequenceNumber >= conversation.lastReadSequenceNumber) {
      conversation.lastReadSequenceNumber = frame.lastReadSequenceNumber;
      conversation.unreadCount = Math.max(frame.unreadCount - inFlightCount, 0);
    }
  });
}

export function applyLocalRead({conversationId, sequenceNumber}) {
  return updateCachedCopies(conversationId, conversation => {
    conversation.lastReadSequenceNumber = sequenceNumber;
    conversation.unreadCount = 0;
  });
}

export function applyPeerRead({conversationId, readMarker}) {
  return updateQueryData('getConversation', {conversationId}, detail => {
    detail.peerReadMarker = readMarker;
  });
}
