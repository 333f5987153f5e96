import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useRef, useState} from 'react';

import ConfirmSheet from '../ConfirmSheet';

/** Asks before the user leaves a screen whose Formik form has unsaved edits. */
export default function DiscardEditsGuard() {
  const navigation = useNavigation();
  const {dirty, isSubmitting} = useFormikContext();
  const [blockedAction, setBlockedAction] = useState(null);
  const confirmedActionRef = useRef(null);

  usePreventRemove(dirty && !isSubmitting, ({data}) => setBlockedAction(data.action));

  function confirmDiscard() {
    confirmedActionRef.current = blockedAction;
    setBlockedAction(null);
  }

  // iOS cannot remove a screen while that screen presents a modal.
  function resumeNavigation() {
    if (confirmedActionRef.current) {
      navigation.dispatch(confirmedActionRef.current);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={confirmDiscard}
      onClose={() => setBlockedAction(null)}
      onDismiss={resumeNavigation}
    />
  );
}
