import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import FormError from '../../../components/form/FormError';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useJoinWaitlistMutation} from '../../../services/api';
import LeaveWaitlistButton from './LeaveWaitlistButton';

export default function WaitlistFooter({ticketType}) {
  const {id: ticketTypeId, waitlistEntry} = ticketType;
  const isOnline = useIsOnline();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const [handleJoin, isJoining] = useAsyncAction(() => joinWaitlist({ticketTypeId}).unwrap());

  if (waitlistEntry) {
    return (
      <>
        <Banner tone="success" title={`You’re No. ${waitlistEntry.position} in line.`} />
        <LeaveWaitlistButton
          label="Leave waitlist"
          variant="secondary"
          ticketTypeId={ticketTypeId}
        />
      </>
    );
  }
  return (
    <>
      <FormError />
      <Button label="Join waitlist" isBusy={isJoining} disabled={!isOnline} onPress={handleJoin} />
    </>
  );
}
