import {useRef} from 'react';

import ConfirmSheet from './ConfirmSheet';

/**
 * A ConfirmSheet that closes first and calls `onConfirm` after its dismissal, for an action that
 * unmounts the sheet's parent. iOS cannot remove a view while that view presents a modal.
 */
export default function DeferredConfirmSheet({onConfirm, onClose, ...sheetProps}) {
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

  return (
    <ConfirmSheet
      onConfirm={handleConfirm}
      onClose={onClose}
      onDismiss={handleDismiss}
      {...sheetProps}
    />
  );
}
