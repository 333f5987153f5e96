import {
  countDaysBetween,
  formatDate,
  formatDayLabel,
  formatTime,
  getDayKey,
  HOUR_MS,
} from '../../../utils/dates';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];
const MAX_DAYS_WITHOUT_YEAR = 180;

/** A message keeps this key when it moves from the outbox to the history. */
export function getMessageKey(message) {
  return `${message.senderId}/${message.clientMessageId}`;
}

/** "Today · 9:14 AM" or "Thu, Mar 18 · 9:14 AM". */
export function formatMessageTime(instant, now = Date.now()) {
  const dayCount = countDaysBetween(getDayKey(instant), getDayKey(now));
  const formatDay = dayCount > MAX_DAYS_WITHOUT_YEAR ? formatDate : formatDayLabel;
  return `${RELATIVE_DAY_NAMES[dayCount] ?? formatDay(instant)} · ${formatTime(instant)}`;
}

function needsSeparator(previousMessage, message) {
  const previousDate = new Date(previousMessage.sentAt);
  const date = new Date(message.sentAt);
  return previousDate.toDateString() !== date.toDateString() || date - previousDate > HOUR_MS;
}

function findFirstUnread(messages, currentUserId, unreadRange) {
  return (
    unreadRange &&
    messages.find(
      message =>
        message.sequenceNumber > unreadRange.lastReadSequenceNumber &&
        message.sequenceNumber <= unreadRange.lastSequenceNumber &&
        message.senderId !== currentUserId &&
        !message.deleted,
    )
  );
}

/** Returns the props of each MessageRow. Apart from `message` they are primitives, for `memo`. */
export function buildMessageRows({
  messages,
  pendingMessages,
  hasOlderMessages,
  currentUserId,
  unreadRange,
  peerReadMarker,
}) {
  const firstUnread = findFirstUnread(messages, currentUserId, unreadRange);
  const ownMessages = messages.filter(
    ({senderId, deleted}) => senderId === currentUserId && !deleted,
  );
  const lastRead = ownMessages.findLast(
    message => message.sequenceNumber <= (peerReadMarker?.lastReadSequenceNumber ?? 0),
  );

  function getStatus(message) {
    if (message === lastRead) {
      return 'read';
    }
    return message === ownMessages.at(-1) && message === messages.at(-1)
      ? 'sent'
      : message.outboxStatus;
  }

  const unsentMessages = pendingMessages.filter(
    pending => !ownMessages.some(message => message.clientMessageId === pending.clientMessageId),
  );
  return [...messages, ...unsentMessages].map((message, index, allMessages) => {
    const previousMessage = allMessages[index - 1];
    // A separator or marker at the top of a page would vanish with the next page, moving the rows.
    const hasSeparator = index > 0 ? needsSeparator(previousMessage, message) : !hasOlderMessages;
    const isFirstUnread = message === firstUnread && (index > 0 || !hasOlderMessages);
    return {
      message,
      hasSeparator,
      isFirstUnread,
      isOwn: message.senderId === currentUserId,
      isFirstOfSender:
        hasSeparator || isFirstUnread || previousMessage?.senderId !== message.senderId,
      status: getStatus(message),
      readAt: message === lastRead ? peerReadMarker.lastReadAt : null,
    };
  });
}
