import {useState} from 'react';

import Button from '../../../components/buttons/Button';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLeaveWaitlistMutation} from '../../../services/api';

export default function LeaveWaitlistButton({ticketTypeId, ...buttonProps}) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const [confirmLeaving, isLeaving] = useAsyncAction(() => leaveWaitlist({ticketTypeId}).unwrap());

  return (
    <>
      <Button
        isBusy={isLeaving}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <DeferredConfirmSheet
        isVisible={isConfirming}
        title="Leave the waitlist?"
        message="If you join again, you start at the end of the line."
        confirmLabel="Give up my place"
        cancelLabel="Keep my place"
        isDestructive
        onConfirm={confirmLeaving}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
