import {useRef} from 'react';

import ConfirmSheet from '../../../components/ConfirmSheet';

/** Calls `onConfirm` after closing: iOS cannot remove a screen while it presents a modal. */
export default function ConfirmDeletionSheet({erasesMessages, onConfirm, onClose, isVisible}) {
  const isConfirmedRef = useRef(false);

  function handleConfirm() {
    isConfirmedRef.current = true;
    onClose();
  }

  function handleDismiss() {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirm();
    }
  }

  const messageOutcome = erasesMessages ? 'are deleted too' : 'stay in their conversations';

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete your account?"
      message={`This can’t be undone. Your messages and photos ${messageOutcome}.`}
      confirmLabel="Delete forever"
      cancelLabel="Keep my account"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
      onDismiss={handleDismiss}
    />
  );
}
