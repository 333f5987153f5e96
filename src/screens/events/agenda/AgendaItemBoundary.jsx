import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';

/** A QueryBoundary for the screen of one `item` of an agenda, which staff may have removed. */
export default function AgendaItemBoundary({query, item, skeleton, children}) {
  const navigation = useNavigation();

  function renderMissingItem({event}) {
    // A cached agenda can be older than the link to the item.
    return query.isFetching ? (
      skeleton
    ) : (
      <EmptyState
        icon={CalendarDaysIcon}
        title="No longer on the agenda"
        message="The organizers have changed the program."
        action={{
          label: 'See the event',
          onPress: () => navigation.popTo('EventDetail', {eventId: event.id}),
        }}
      />
    );
  }

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {item ? children : renderMissingItem}
    </QueryBoundary>
  );
}
