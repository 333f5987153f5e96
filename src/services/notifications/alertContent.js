// The server's `PushMessage` for the same event has the same id, title and data.

/** @typedef {import('../types').Notification} Notification */

export function getConversationPath(conversationId) {
  return `/conversations/${conversationId}`;
}

/**
 * @param {import('../api/generated/schema').NewMessageFrame} frame
 * @returns {Notification}
 */
export function buildMessageAlert({message, conversationName}) {
  const preview = message.body || 'Photo';
  return {
    id: message.id,
    title: conversationName ?? message.sender.name,
    body: conversationName ? `${message.sender.name}: ${preview}` : preview,
    data: {path: getConversationPath(message.conversationId)},
  };
}

/**
 * @param {import('../api/generated/schema').NewNotificationFrame} frame
 * @returns {Notification}
 */
export function buildInboxAlert({notification: {id, title, body, path}}) {
  return {id, title, body, data: {path, notificationId: id}};
}
