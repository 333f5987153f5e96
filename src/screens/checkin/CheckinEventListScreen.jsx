import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';

import Chip from '../../components/chips/Chip';
import DateBadge from '../../components/chips/DateBadge';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/lists/ListRow';
import PagedList from '../../components/lists/PagedList';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useListCheckinEventsInfiniteQuery} from '../../services/api';
import {MINUTE_MS} from '../../utils/dates';
import {formatZonedTime, getPhase} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

export default function CheckinEventListScreen({navigation}) {
  const eventsQuery = useListCheckinEventsInfiniteQuery();
  const now = useCurrentTime(MINUTE_MS);
  const hasEvents = eventsQuery.data?.pages[0].items.length > 0;

  function renderEvent(event) {
    return (
      <ListRow
        leading={<DateBadge instant={event.startsAt} timeZone={event.timezone} />}
        title={event.title}
        subtitle={joinWithDot(formatZonedTime(event.startsAt, event.timezone), event.venueName)}
        onPress={() => navigation.navigate('CheckinScanner', {eventId: event.id})}>
        {getPhase(event, now) === 'inProgress' && <Chip label="Happening now" tone="accent" />}
      </ListRow>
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
