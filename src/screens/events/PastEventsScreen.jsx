import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';

import EmptyState from '../../components/feedback/EmptyState';
import EventBrowser from './list/EventBrowser';

export default function PastEventsScreen({navigation}) {
  return (
    <EventBrowser
      period="past"
      title="Past events"
      searchPlaceholder="Search past events"
      emptyState={
        <EmptyState
          icon={ArchiveBoxIcon}
          title="No past events"
          message="When an event ends, its agenda and slides stay here."
          action={{
            label: 'See upcoming events',
            onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
          }}
        />
      }
    />
  );
}
