import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';

import DeferredConfirmSheet from '../sheets/DeferredConfirmSheet';

/** Asks before the user leaves a screen whose Formik form has unsaved edits. */
export default function DiscardEditsGuard() {
  const navigation = useNavigation();
  const {dirty, isSubmitting} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(dirty && !isSubmitting, ({data}) => {
    setBlockedAction(data.action);
    setIsConfirming(true);
  });

  return (
    <DeferredConfirmSheet
      isVisible={isConfirming}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setIsConfirming(false)}
    />
  );
}
