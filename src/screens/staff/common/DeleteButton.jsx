import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import IconButton from '../../../components/buttons/IconButton';
import ConfirmRequestSheet from './ConfirmRequestSheet';

/** The header button of a form. It asks, awaits `onDelete`, and leaves the screen. */
export default function DeleteButton({noun, name, message, onDelete}) {
  const navigation = useNavigation();
  const {resetForm} = useFormikContext();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await onDelete();
    resetForm();
  }

  return (
    <>
      <IconButton icon={TrashIcon} label={`Delete ${noun}`} onPress={() => setIsConfirming(true)} />
      <ConfirmRequestSheet
        isVisible={isConfirming}
        title={`Delete ${name}?`}
        message={message}
        confirmLabel="Yes, delete it"
        successMessage={`The ${noun} was deleted`}
        isDestructive
        onConfirm={confirmDeletion}
        onSuccess={navigation.goBack}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
