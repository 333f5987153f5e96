import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/feedback/EmptyState';
import EventBrowser from './list/EventBrowser';

export default function EventListScreen({navigation}) {
  const openPastEvents = () => navigation.navigate('PastEvents');

  return (
    <EventBrowser
      period="upcoming"
      title="Events"
      variant="large"
      searchPlaceholder="Search events"
      headerRight={
        <>
          <IconButton icon={ArchiveBoxIcon} label="Past events" onPress={openPastEvents} />
          <IconButton
            icon={TicketIcon}
            label="My tickets"
            onPress={() => navigation.navigate('MyTickets')}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon={CalendarDaysIcon}
          title="No upcoming events"
          message="New events appear here as soon as they’re announced."
          action={{label: 'See past events', onPress: openPastEvents}}
        />
      }
    />
  );
}
