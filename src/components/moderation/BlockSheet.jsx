import {useRef} from 'react';

import ConfirmSheet from '../ConfirmSheet';

/** `onBlock` runs once the sheet has closed, because a block can unmount the menu that holds it. */
export default function BlockSheet({isVisible, person, onBlock, onClose}) {
  const isConfirmedRef = useRef(false);

  function closeSheet(isConfirmed) {
    isConfirmedRef.current = isConfirmed;
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Block ${person.name}?`}
      message="They can’t message you or find you in the directory, and you won’t see their messages in groups or event rooms. We don’t notify them. You can unblock them in Settings."
      confirmLabel="Block"
      isDestructive
      onConfirm={() => closeSheet(true)}
      onClose={() => closeSheet(false)}
      onDismiss={() => isConfirmedRef.current && onBlock()}
    />
  );
}
