import {useNavigation} from '@react-navigation/native';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';

const TEXTS_BY_RESTRICTION = {
  event_cancelled: {title: 'This event was cancelled', message: 'Every payment is refunded.'},
  registration_closed: {title: 'Registration is closed', message: 'This event has ended.'},
};

export default function RegistrationClosed({restriction}) {
  const navigation = useNavigation();

  return (
    <Screen title="Register">
      <EmptyState
        icon={TicketIcon}
        title="Registration isn’t open yet"
        message="Tickets appear here when they go on sale."
        action={{
          label: 'Browse events',
          onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
        }}
        {...TEXTS_BY_RESTRICTION[restriction]}
      />
    </Screen>
  );
}
