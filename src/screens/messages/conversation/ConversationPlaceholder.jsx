import {useNavigation} from '@react-navigation/native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import MessageSkeleton from './MessageSkeleton';

/** The screen until the conversation is known, or after it became inaccessible. */
export default function ConversationPlaceholder({error, onRetry}) {
  const navigation = useNavigation();

  function renderContent() {
    if (error?.status === 404) {
      return (
        <EmptyState
          icon={LockClosedIcon}
          title="This conversation isn’t available"
          message="A group is open only to its members, and an event room only to ticket holders."
          action={{
            label: 'Go to Messages',
            onPress: () => navigation.popTo('Tabs', {screen: 'Messages'}),
          }}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={onRetry} /> : <MessageSkeleton />;
  }

  return <Screen title="Conversation">{renderContent()}</Screen>;
}
