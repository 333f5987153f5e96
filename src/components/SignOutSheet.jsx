import {useRef} from 'react';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {formatCount} from '../utils/text';
import Banner from './Banner';
import ConfirmSheet from './ConfirmSheet';

/** Confirms a sign-out and names what is unsent. `onSignOut` runs after the dismissal. */
export default function SignOutSheet({
  label = 'Sign out',
  unsentCount,
  onSignOut,
  onClose,
  ...sheetProps
}) {
  const isConfirmedRef = useRef(false);

  function confirmSignOut() {
    isConfirmedRef.current = true;
    onClose();
  }

  // iOS cannot remove a screen while that screen presents a modal.
  const [handleDismiss] = useAsyncAction(async () => {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      await onSignOut();
    }
  });

  return (
    <ConfirmSheet
      title={`${label}?`}
      confirmLabel={unsentCount > 0 ? 'Discard and sign out' : label}
      isDestructive
      onConfirm={confirmSignOut}
      onClose={onClose}
      onDismiss={handleDismiss}
      {...sheetProps}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`You have ${formatCount(unsentCount, 'unsent item')}.`}
          message="Messages, scans and notes that haven’t been sent will be lost."
        />
      )}
    </ConfirmSheet>
  );
}
