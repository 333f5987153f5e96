import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import {useDispatch} from 'react-redux';

import TextButton from '../../../components/buttons/TextButton';
import {showToast} from '../../../components/feedback/toast';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {api, useResetCardMutation} from '../../../services/api';

export default function ResetLinkButton() {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [resetCard] = useResetCardMutation();
  const [resetLink, isResetting] = useAsyncAction(async () => {
    const card = await resetCard().unwrap();
    // The revoked code must not stay on the screen if the refetch fails.
    dispatch(api.util.updateQueryData('getCard', undefined, () => card));
    setIsConfirming(false);
    showToast({message: 'Your card has a new link'});
  });

  return (
    <>
      <TextButton
        label="Reset link"
        icon={ArrowPathIcon}
        color="textSecondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Reset your card link?"
        message="Links and QR codes you’ve already shared will stop working. People who have added you keep your details."
        confirmLabel="Reset"
        isDestructive
        isBusy={isResetting}
        onConfirm={resetLink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center'},
});
