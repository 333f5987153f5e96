// Applies frames to the cached conversation lists, conversation details and unread summary.
import {selectCurrentUser} from '../../store/sessionSlice';
import {api} from '../api';

const {selectCachedArgsForQuery, updateQueryData} = api.util;

function findInPages(pages, predicate) {
  return pages?.flatMap(page => page.items).find(predicate);
}

/** Returns a conversation of the loaded pages of the unfiltered list. */
export function selectListedConversation(state, predicate) {
  return findInPages(api.endpoints.listConversations.select({})(state).data?.pages, predicate);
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

/** Returns false if a list should show the conversation and has not loaded it. */
function moveToTop(conversationId, conversationType) {
  return (dispatch, getState) => {
    let isListed = true;
    for (const listArguments of selectCachedArgsForQuery(getState(), 'listConversations')) {
      const {query, type = conversationType} = listArguments;
      const moveItem = ({pages}) => {
        const page = pages.find(({items}) => items.some(({id}) => id === conversationId));
        if (page) {
          const index = page.items.findIndex(({id}) => id === conversationId);
          pages[0].items.unshift(...page.items.splice(index, 1));
        } else if (!query && type === conversationType) {
          isListed = false;
        }
      };
      dispatch(updateQueryData('listConversations', listArguments, moveItem));
    }
    return isListed;
  };
}

function createPreview({id, senderId, sender, body, image, deleted}) {
  return {id, senderId, senderName: sender.name, body, hasImage: Boolean(image), deleted};
}

/** Returns false if the lists must be refetched to show the message. */
export function applyNewMessage({message, conversationType, isMuted}) {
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
    return dispatch(moveToTop(message.conversationId, conversationType));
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
