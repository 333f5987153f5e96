/** @typedef {import('../../services/api/generated/schema').ConversationSummary} Conversation */

const DELETED_USER_NAME = 'Deleted user';

function getFirstName(name) {
  return name === DELETED_USER_NAME ? name : name.split(' ')[0];
}

function formatBody(body) {
  return body.replace(/\s+/g, ' ') || 'Photo';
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
  const content = formatBody(lastMessage.body);
  if (lastMessage.senderId === currentUserId) {
    return `You: ${content}`;
  }
  return type === 'direct' ? content : `${getFirstName(lastMessage.senderName)}: ${content}`;
}

/** @param {import('../../store/outboxSlice').OutboxEntry} entry */
export function formatUnsentPreview({status, payload}) {
  return `${status === 'failed' ? 'Not sent' : 'Queued'}: ${formatBody(payload.body)}`;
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
