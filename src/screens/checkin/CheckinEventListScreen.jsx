import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';

import Chip from '../../components/chips/Chip';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import EventRow from '../../components/lists/EventRow';
import PagedList from '../../components/lists/PagedList';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useListCheckinEventsInfiniteQuery} from '../../services/api';
import {MINUTE_MS} from '../../utils/dates';
import {getPhase} from '../../utils/events';

export default function CheckinEventListScreen({navigation}) {
  const eventsQuery = useListCheckinEventsInfiniteQuery();
  const now = useCurrentTime(MINUTE_MS);
  const hasEvents = eventsQuery.data?.pages[0].items.length > 0;

  function renderEvent(event) {
    return (
      <EventRow
        event={event}
        onPress={() => navigation.navigate('CheckinScanner', {eventId: event.id})}>
        {getPhase(event, now) === 'inProgress' && (
          <Chip icon={SignalIcon} label="On now" tone="success" />
        )}
      </EventRow>
    );
  }

  return (
    <Screen overline="Check-in scanner" title="Choose an event">
      <PagedList
        query={eventsQuery}
        header={
          hasEvents && (
            <Banner message="Open an event once while online, and its scanner also works offline." />
          )
        }
        renderItem={renderEvent}
        emptyState={
          <EmptyState
            icon={QrCodeIcon}
            title="No events to check in"
            message="Current and upcoming events show here once they’re published."
            action={{label: 'Manage events', onPress: () => navigation.navigate('StaffEvents')}}
          />
        }
      />
    </Screen>
  );
}
