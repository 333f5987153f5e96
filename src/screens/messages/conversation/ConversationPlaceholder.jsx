import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import MessageSkeleton from './MessageSkeleton';

/** The screen until the conversation is known, or after it became inaccessible. */
export default function ConversationPlaceholder({error, onRetry}) {
  return (
    <Screen title="Conversation">
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <MessageSkeleton />}
    </Screen>
  );
}
