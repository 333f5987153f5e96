import {useState} from 'react';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {useDispatch} from 'react-redux';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import ModerationSheets from '../../../components/moderation/ModerationSheets';
import ActionSheet from '../../../components/sheets/ActionSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useModeration} from '../../../hooks/useModeration';
import {useDeleteMessageMutation} from '../../../services/api';
import {syncMessages} from '../../../services/chat/syncMessages';
import {useServices} from '../../../services/ServicesContext';
import {entriesRemoved, retryEntry} from '../../../store/outboxSlice';
import {formatMessageTime} from './messageRows';

/** The actions for a long-pressed message of the history or the outbox. */
export default function MessageMenu({message, isVisible, onClose}) {
  const dispatch = useDispatch();
  const {clipboard} = useServices();
  const isOwn = message.senderId === useCurrentUser().id;
  const isPending = Boolean(message.outboxStatus);
  const hasFailed = message.outboxStatus === 'failed';
  const moderation = useModeration(message.sender, message.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const [requestDeletion] = useDeleteMessageMutation();
  const [deleteMessage, isDeleting] = useAsyncAction(async () => {
    await requestDeletion({messageId: message.id}).unwrap();
    // No `message:deleted` frame arrives while the socket is reconnecting.
    await dispatch(syncMessages(message.conversationId));
    setIsConfirmingDeletion(false);
  });

  function copyText() {
    clipboard.copyText(message.body);
    showToast({message: 'Message copied'});
  }

  const actions = [
    hasFailed && {
      label: 'Send again',
      icon: ArrowPathIcon,
      onPress: () => dispatch(retryEntry(message.clientMessageId)),
    },
    message.body && {label: 'Copy text', icon: DocumentDuplicateIcon, onPress: copyText},
    isPending && {
      label: 'Discard message',
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => dispatch(entriesRemoved([message.clientMessageId])),
    },
    isOwn &&
      !isPending && {
        label: 'Delete message',
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => setIsConfirmingDeletion(true),
      },
    ...moderation.actions,
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={hasFailed ? 'Message not sent' : formatMessageTime(message.sentAt)}
        actions={actions}
        onClose={onClose}>
        <Text color="textSecondary" numberOfLines={2}>
          {`${isOwn ? 'You' : message.sender.name}: ${message.body || 'Photo'}`}
        </Text>
        {hasFailed && <Banner tone="danger" message={message.errorMessage} />}
      </ActionSheet>
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title="Delete this message?"
        message="Everyone in the conversation will see “Message deleted” instead. This can’t be undone."
        confirmLabel="Delete for everyone"
        isDestructive
        isBusy={isDeleting}
        onConfirm={deleteMessage}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <ModerationSheets {...moderation.sheetProps} />
    </>
  );
}
