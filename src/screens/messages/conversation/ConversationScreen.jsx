import ConversationOpener from './ConversationOpener';
import ConversationView from './ConversationView';

/** Takes `conversationId`, or `userId` for a direct conversation, or `eventId` for an event room. */
export default function ConversationScreen({route}) {
  const {conversationId, userId, eventId} = route.params;

  return conversationId ? (
    <ConversationView key={conversationId} conversationId={conversationId} />
  ) : (
    <ConversationOpener userId={userId} eventId={eventId} />
  );
}
