import {useState} from 'react';

export function hasEveryUnreadMessage({lastReadSequenceNumber, lastSequenceNumber}, messages = []) {
  const unreadMessages = messages.filter(
    ({sequenceNumber}) => sequenceNumber > lastReadSequenceNumber,
  );
  return unreadMessages.length === lastSequenceNumber - lastReadSequenceNumber;
}

/**
 * Returns the sequence numbers that enclosed the unread messages when the conversation opened, or
 * null until they are known. If those messages are on the phone, it does not wait for
 * `syncedRange`, whose late arrival would move the list while the user is reading or pressing it.
 */
export function useUnreadRange(conversation, messages, syncedRange) {
  const {unreadCount, lastReadSequenceNumber, lastSequenceNumber} = conversation;
  const [firstRange, setFirstRange] = useState(null);
  const isCached = unreadCount > 0 && hasEveryUnreadMessage(conversation, messages);
  const range = syncedRange ?? (isCached ? {lastReadSequenceNumber, lastSequenceNumber} : null);

  if (range && !firstRange) {
    setFirstRange(range);
  }
  return firstRange;
}
