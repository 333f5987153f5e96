import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import Banner from '../../../components/Banner';

const MESSAGES = {
  peer_blocked: 'You blocked this person. Unblock them to see and send messages.',
  peer_unavailable: 'This person can’t receive your messages.',
};

/** @param {{conversation: import('../../../services/api/generated/schema').ConversationDetail}} props */
export default function SendRestrictionNotice({conversation}) {
  return <Banner icon={NoSymbolIcon} message={MESSAGES[conversation.sendRestriction]} />;
}
