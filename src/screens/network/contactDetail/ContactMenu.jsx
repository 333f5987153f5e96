import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import IconButton from '../../../components/buttons/IconButton';
import {showToast} from '../../../components/feedback/toast';
import ModerationSheets from '../../../components/moderation/ModerationSheets';
import ActionSheet from '../../../components/sheets/ActionSheet';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useModeration} from '../../../hooks/useModeration';
import {useDeleteConnectionMutation} from '../../../services/api';

export default function ContactMenu({connection}) {
  const {id: connectionId, contact} = connection;
  const navigation = useNavigation();
  const moderation = useModeration(contact);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteConnection] = useDeleteConnectionMutation();

  const [deleteContact, isDeleting] = useAsyncAction(async () => {
    await deleteConnection({connectionId}).unwrap();
    showToast({message: 'Contact deleted'});
    navigation.goBack();
  });

  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        label="More options"
        isBusy={isDeleting}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={contact.name}
        actions={[
          ...moderation.actions,
          {
            label: 'Delete contact',
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <DeferredConfirmSheet
        isVisible={isConfirmingDeletion}
        title={`Delete ${contact.name}?`}
        message="Your notes, tags and follow-up are deleted too. They won’t be told."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteContact}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <ModerationSheets {...moderation.sheetProps} />
    </>
  );
}
