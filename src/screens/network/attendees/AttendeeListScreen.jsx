import {useState} from 'react';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import {useSearchText} from '../../../hooks/useSearchText';
import {
  useGetAttendeeListingQuery,
  useListFellowAttendeesInfiniteQuery,
} from '../../../services/api';
import {formatNumber} from '../../../utils/text';
import NoMatchesState from '../NoMatchesState';
import AttendeeRow from './AttendeeRow';
import ListingSwitch from './ListingSwitch';

function buildFilterOptions({attendeeCount, contactCount}) {
  return [
    {value: false, label: `Everyone · ${formatNumber(attendeeCount)}`},
    {value: true, label: `My contacts · ${formatNumber(contactCount)}`},
  ];
}

export default function AttendeeListScreen({route}) {
  const {eventId} = route.params;
  const {text, setText, query} = useSearchText();
  const [contactsOnly, setContactsOnly] = useState(false);
  const listing = useGetAttendeeListingQuery({eventId}).currentData;
  const attendeesQuery = useListFellowAttendeesInfiniteQuery({eventId, query, contactsOnly});

  function resetFilters() {
    setText('');
    setContactsOnly(false);
  }

  return (
    <Screen
      title="Who’s going"
      headerContent={
        <SearchField value={text} onChangeText={setText} placeholder="Search attendees" />
      }>
      <PagedList
        query={attendeesQuery}
        header={
          listing && (
            <>
              <ListingSwitch eventId={eventId} isListed={listing.isListed} />
              <FilterChips
                label="Attendees"
                options={buildFilterOptions(listing)}
                value={contactsOnly}
                onChange={setContactsOnly}
              />
            </>
          )
        }
        renderItem={attendee => <AttendeeRow attendee={attendee} />}
        emptyState={
          query || contactsOnly ? (
            <NoMatchesState onReset={resetFilters} />
          ) : (
            <EmptyState
              icon={UserGroupIcon}
              title="No one else is listed yet"
              message="Attendees appear here when they choose to. Check back closer to the event."
            />
          )
        }
      />
    </Screen>
  );
}
