import {showToast} from '../../components/feedback/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSetConversationMutedMutation} from '../../services/api';

/** Returns `[setMuted, isSaving]`. */
export function useMuteAction(conversationId) {
  const [setConversationMuted] = useSetConversationMutedMutation();

  return useAsyncAction(async isMuted => {
    await setConversationMuted({conversationId, muteRequest: {isMuted}}).unwrap();
    showToast({message: isMuted ? 'Conversation muted' : 'Conversation unmuted'});
  });
}
