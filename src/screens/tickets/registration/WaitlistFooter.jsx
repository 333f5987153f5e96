import {useState} from 'react';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useJoinWaitlistMutation, useLeaveWaitlistMutation} from '../../../services/api';

export default function WaitlistFooter({ticketType}) {
  const {id: ticketTypeId, waitlistEntry} = ticketType;
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [joinWaitlist] = useJoinWaitlistMutation();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const [runMutation, isBusy] = useAsyncAction(mutation => mutation({ticketTypeId}).unwrap());

  function confirmLeaving() {
    setIsConfirming(false);
    runMutation(leaveWaitlist);
  }

  return (
    <>
      <Banner
        tone={waitlistEntry ? 'success' : 'neutral'}
        title={waitlistEntry ? `You’re No. ${waitlistEntry.position} in line.` : 'Sold out.'}
      />
      <Button
        label={waitlistEntry ? 'Leave waitlist' : 'Join waitlist'}
        variant={waitlistEntry ? 'secondary' : 'primary'}
        isBusy={isBusy}
        disabled={!isOnline}
        onPress={() => (waitlistEntry ? setIsConfirming(true) : runMutation(joinWaitlist))}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Leave the waitlist?"
        message="If you join again, you start at the end of the line."
        confirmLabel="Give up my place"
        cancelLabel="Stay in line"
        isDestructive
        onConfirm={confirmLeaving}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
