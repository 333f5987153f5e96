import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import {useUnblockAction} from '../../../hooks/useUnblockAction';

const MESSAGES = {
  peer_blocked: 'You blocked this person. Unblock them to see and send messages.',
  peer_unavailable: 'This person can’t receive your messages.',
};

/** @param {{conversation: import('../../../services/api/generated/schema').ConversationDetail}} props */
export default function SendRestrictionNotice({conversation: {peer, sendRestriction}}) {
  const [unblockPeer, isUnblocking] = useUnblockAction(peer);

  return (
    <>
      <Banner icon={NoSymbolIcon} message={MESSAGES[sendRestriction]} />
      {sendRestriction === 'peer_blocked' && (
        <Button label="Unblock" isBusy={isUnblocking} onPress={unblockPeer} />
      )}
    </>
  );
}
