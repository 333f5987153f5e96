import {useMemo} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import {useSelector} from 'react-redux';

import EmptyState from '../../../components/feedback/EmptyState';
import ErrorState from '../../../components/feedback/ErrorState';
import ScrollContent from '../../../components/layout/ScrollContent';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {selectHistory} from '../../../store/messageHistorySlice';
import MessageList from './MessageList';
import {buildMessageRows} from './messageRows';
import MessageSkeleton from './MessageSkeleton';
import {usePendingMessages} from './usePendingMessages';
import {useReadMarker} from './useReadMarker';
import {hasEveryUnreadMessage, useUnreadRange} from './useUnreadRange';

const EMPTY_MESSAGES = {
  direct: 'Only the two of you see this conversation.',
  group: 'Everyone in the group sees what you write here.',
  event_room: 'Attendees and staff who join this room see what you write here.',
};

/** `sync` is the result of `useMessageSync`. */
export default function ConversationMessages({conversation, sync}) {
  const {id: conversationId, type, peerReadMarker} = conversation;
  const currentUserId = useCurrentUser().id;
  const {messages, olderCursor} = useSelector(state => selectHistory(state, conversationId)) ?? {};
  const pendingMessages = usePendingMessages(conversationId, currentUserId);
  const {syncedRange, error, synchronize} = sync;
  const unreadRange = useUnreadRange(conversation, messages, syncedRange);
  // Without a synchronization the history can lack messages, which must stay unread.
  const canMarkRead = (syncedRange && !error) || hasEveryUnreadMessage(conversation, messages);
  useReadMarker(conversation, canMarkRead ? messages?.at(-1)?.sequenceNumber : undefined);

  const rows = useMemo(
    () =>
      messages
        ? buildMessageRows({
            messages,
            pendingMessages,
            hasOlderMessages: Boolean(olderCursor),
            currentUserId,
            unreadRange,
            peerReadMarker,
          })
        : [],
    [currentUserId, messages, olderCursor, peerReadMarker, pendingMessages, unreadRange],
  );

  if (rows.length > 0) {
    return (
      <MessageList
        conversationId={conversationId}
        rows={rows}
        olderCursor={olderCursor}
        isUnreadRangeKnown={unreadRange !== null}
        showsSenders={type !== 'direct'}
      />
    );
  }
  if (conversation.sendRestriction === 'peer_blocked') {
    return <EmptyState icon={EyeSlashIcon} title="Their messages are hidden" />;
  }
  if (syncedRange) {
    return (
      // iOS has no key that closes a multiline input's keyboard, and a scroll view closes it.
      <ScrollContent keyboardDismissMode="on-drag">
        <EmptyState
          icon={ChatBubbleLeftRightIcon}
          title="No messages yet"
          message={EMPTY_MESSAGES[type]}
        />
      </ScrollContent>
    );
  }
  return error ? <ErrorState error={error} onRetry={synchronize} /> : <MessageSkeleton />;
}
