import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import {showToast} from '../../../components/feedback/toast';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDeleteConnectionMutation} from '../../../services/api';
import PersonMenu from '../PersonMenu';

export default function ContactMenu({connection}) {
  const {id: connectionId, contact} = connection;
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteConnection] = useDeleteConnectionMutation();

  const [deleteContact, isDeleting] = useAsyncAction(async () => {
    await deleteConnection({connectionId}).unwrap();
    showToast({message: 'Contact deleted'});
    navigation.goBack();
  });

  const deleteAction = {
    label: 'Delete contact',
    icon: TrashIcon,
    isDestructive: true,
    onPress: () => setIsConfirmingDeletion(true),
  };

  return (
    <>
      <PersonMenu person={contact} extraActions={[deleteAction]} isBusy={isDeleting} />
      <DeferredConfirmSheet
        isVisible={isConfirmingDeletion}
        title={`Delete ${contact.name}?`}
        message="Your notes, tags and follow-up are deleted too. They won’t be told."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteContact}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
