import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import DeferredConfirmSheet from '../sheets/DeferredConfirmSheet';

/** Asks before the user leaves a screen that `hasEdits`. */
export default function UnsavedEditsGuard({hasEdits, ...sheetProps}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(hasEdits, ({data}) => {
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
      {...sheetProps}
    />
  );
}
