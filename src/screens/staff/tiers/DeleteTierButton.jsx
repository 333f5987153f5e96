import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import Banner from '../../../components/Banner';
import ConfirmSheet from '../../../components/ConfirmSheet';
import IconButton from '../../../components/IconButton';
import {useDeleteTierMutation} from '../../../services/api';
import {getErrorMessage} from '../../../utils/errors';

/** @param {{tier: import('../../../services/api/generated/schema').TierDetail}} props */
export default function DeleteTierButton({tier}) {
  const navigation = useNavigation();
  const {resetForm} = useFormikContext();
  const [deleteTier, {error, isLoading, isSuccess, reset}] = useDeleteTierMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    const result = await deleteTier({tierId: tier.id});
    if (!result.error) {
      resetForm();
      setIsConfirming(false);
    }
  }

  return (
    <>
      <IconButton icon={TrashIcon} label="Delete tier" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete ${tier.name}?`}
        message="The tier and its benefits are removed for good."
        confirmLabel="Yes, delete it"
        isDestructive
        isBusy={isLoading}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
        onDismiss={isSuccess ? navigation.goBack : reset}>
        {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      </ConfirmSheet>
    </>
  );
}
