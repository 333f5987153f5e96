import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {showToast} from '../../components/feedback/toast';
import DeferredConfirmSheet from '../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRemoveConversationMemberMutation} from '../../services/api';
import {deleteHistory} from '../../services/chat/historyStorage';

const TEXTS_BY_TYPE = {
  group: {
    confirmLabel: 'Leave group',
    message: 'You’ll no longer see its messages. A member can add you again.',
  },
  event_room: {
    confirmLabel: 'Leave room',
    message: 'It disappears from Messages. You can join again from the event.',
  },
};

/** @param {{conversation: import('./conversationText').Conversation}} props */
export default function LeaveSheet({conversation, isVisible, onClose}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const [removeMember] = useRemoveConversationMemberMutation();

  // The screens close first, because they would show "Not found" once the request succeeds.
  const [leaveConversation] = useAsyncAction(async () => {
    navigation.popTo('Tabs', {screen: 'Messages'});
    await removeMember({conversationId: conversation.id, userId}).unwrap();
    await dispatch(deleteHistory(conversation.id));
    showToast({message: `You left ${conversation.name}`});
  });

  return (
    <DeferredConfirmSheet
      {...TEXTS_BY_TYPE[conversation.type]}
      isVisible={isVisible}
      title={`Leave ${conversation.name}?`}
      isDestructive
      onConfirm={leaveConversation}
      onClose={onClose}
    />
  );
}
