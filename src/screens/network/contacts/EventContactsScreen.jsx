import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ListRow from '../../../components/lists/ListRow';
import PagedList from '../../../components/lists/PagedList';
import RowGroup from '../../../components/lists/RowGroup';
import {useContactList} from '../../../hooks/useContactList';
import EventThumbnail from '../EventThumbnail';
import ContactRow from './ContactRow';
import QueuedScansBanner from './QueuedScansBanner';

export default function EventContactsScreen({navigation, route}) {
  const {eventId} = route.params;
  const connectionsQuery = useContactList({eventId});
  const event = connectionsQuery.data?.pages[0].items[0]?.metAtEvent;

  return (
    <Screen title="People you met">
      <PagedList
        query={connectionsQuery}
        header={
          <>
            <QueuedScansBanner />
            {event && (
              <RowGroup>
                <ListRow
                  leading={<EventThumbnail event={event} />}
                  title={event.title}
                  subtitle="Add notes and follow-ups while you still remember."
                />
              </RowGroup>
            )}
          </>
        }
        renderItem={connection => <ContactRow connection={connection} isFollowUp />}
        emptyState={
          <EmptyState
            icon={UserGroupIcon}
            title="No contacts from this event"
            message="Cards that you scan during the event appear here."
            action={{label: 'Scan a card', onPress: () => navigation.navigate('ScanCard')}}
            secondaryAction={{
              label: 'See the attendee list',
              onPress: () => navigation.navigate('AttendeeList', {eventId}),
            }}
          />
        }
      />
    </Screen>
  );
}
