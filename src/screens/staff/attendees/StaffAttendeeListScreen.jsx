import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import Button from '../../../components/buttons/Button';
import Chip from '../../../components/chips/Chip';
import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import PersonRow from '../../../components/lists/PersonRow';
import {useSearchText} from '../../../hooks/useSearchText';
import {useGetStaffEventQuery, useListStaffAttendeesInfiniteQuery} from '../../../services/api';
import {getPhase} from '../../../utils/events';
import AttendeeListMenu from './AttendeeListMenu';
import AttendeeSheets from './AttendeeSheets';
import {TICKET_STATUSES} from './ticketStatuses';

const STATUS_OPTIONS = [
  {value: null, label: 'All'},
  ...Object.entries(TICKET_STATUSES).map(([value, {label}]) => ({value, label})),
];

export default function StaffAttendeeListScreen({navigation, route}) {
  const {eventId} = route.params;
  const {text, setText, query} = useSearchText();
  const [status, setStatus] = useState(null);
  const [selection, setSelection] = useState(null);
  const attendeesQuery = useListStaffAttendeesInfiniteQuery({eventId, query, status});
  const event = useGetStaffEventQuery({eventId}).currentData;
  const canIssueTickets =
    event?.published &&
    !event.cancelledAt &&
    event.ticketTypes.length > 0 &&
    getPhase(event, Date.now()) !== 'ended';

  function clearFilters() {
    setText('');
    setStatus(null);
  }

  function renderAttendee(attendee) {
    return (
      <PersonRow
        person={{id: attendee.id, name: attendee.holderName}}
        subtitle={attendee.ticketTypeName}
        trailing={<Chip {...TICKET_STATUSES[attendee.status]} />}
        onPress={() => setSelection({attendee, sheetName: 'menu'})}
      />
    );
  }

  return (
    <Screen
      overline={event?.title}
      title="Attendees"
      headerRight={<AttendeeListMenu eventId={eventId} />}
      headerContent={
        <SearchField placeholder="Search name, email or code" value={text} onChangeText={setText} />
      }
      footer={
        canIssueTickets && (
          <Button
            label="Issue a ticket"
            icon={PlusIcon}
            onPress={() => navigation.navigate('StaffIssueTicket', {eventId})}
          />
        )
      }>
      <PagedList
        query={attendeesQuery}
        header={
          <FilterChips
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={renderAttendee}
        emptyState={
          query || status ? (
            <EmptyState
              icon={UsersIcon}
              title="No ticket matches"
              message="Try another spelling or another status."
              action={{label: 'Show all tickets', onPress: clearFilters}}
            />
          ) : (
            <EmptyState
              icon={UsersIcon}
              title="No attendees yet"
              message="People show here when they register, or when you issue them a ticket."
            />
          )
        }
      />
      {selection && (
        <AttendeeSheets
          key={selection.attendee.id}
          eventId={eventId}
          timeZone={event?.timezone}
          {...selection}
          onSheetChange={sheetName => setSelection({...selection, sheetName})}
        />
      )}
    </Screen>
  );
}
