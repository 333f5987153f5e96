import {useSelector} from 'react-redux';

import {selectMessageEntries} from '../../services/chat/messageOutbox';
import {formatPreview, formatUnsentPreview} from './conversationText';
import {useTypingText} from './useTypingText';

function selectUnsentEntry(state, conversationId) {
  const entries = selectMessageEntries(state, conversationId);
  return entries.find(entry => entry.status === 'failed') ?? entries.at(-1);
}

/** Returns `{text, color, isDeleted?}` for the second line of the conversation's row. */
export function useConversationPreview(conversation, currentUserId) {
  const typingText = useTypingText(conversation);
  const unsentEntry = useSelector(state => selectUnsentEntry(state, conversation.id));
  const color = conversation.unreadCount > 0 && !conversation.isMuted ? 'text' : 'textSecondary';

  if (unsentEntry) {
    const text = formatUnsentPreview(unsentEntry);
    return {text, color: unsentEntry.status === 'failed' ? 'danger' : color};
  }
  if (typingText) {
    return {text: typingText, color};
  }
  const text = formatPreview(conversation, currentUserId);
  return {text, color, isDeleted: conversation.lastMessage?.deleted};
}
