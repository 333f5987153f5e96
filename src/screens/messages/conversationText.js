/** @typedef {import('../../services/api/generated/schema').ConversationSummary} Conversation */

function getFirstName(name) {
  return name.split(' ')[0];
}

/** @param {Conversation} conversation */
export function getConversationTitle(conversation) {
  return conversation.peer?.name ?? conversation.name;
}

/** @param {Conversation} conversation */
export function formatPreview({type, lastMessage}, currentUserId) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  if (lastMessage.deleted) {
    return 'Message deleted';
  }
  const content = lastMessage.body.replace(/\s+/g, ' ') || 'Photo';
  if (lastMessage.senderId === currentUserId) {
    return `You: ${content}`;
  }
  return type === 'direct' ? content : `${getFirstName(lastMessage.senderName)}: ${content}`;
}

export function formatTyping(conversationType, names) {
  if (names.length === 0) {
    return null;
  }
  if (conversationType === 'direct') {
    return 'Typing…';
  }
  return names.length === 1
    ? `${getFirstName(names[0])} is typing…`
    : `${names.length} people are typing…`;
}
