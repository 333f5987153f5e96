import {useState} from 'react';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import IconButton from '../../../components/buttons/IconButton';
import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import EventRow from '../../../components/lists/EventRow';
import PagedList from '../../../components/lists/PagedList';
import {useSearchText} from '../../../hooks/useSearchText';
import {useListStaffEventsInfiniteQuery} from '../../../services/api';
import {describeSales} from '../common/eventFigures';
import EventStatusChip from './EventStatusChip';

const STATUS_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'draft', label: 'Drafts'},
  {value: 'past', label: 'Past'},
];
const EMPTY_TITLES = {upcoming: 'No upcoming events', draft: 'No drafts', past: 'No past events'};

export default function StaffEventListScreen({navigation}) {
  const [status, setStatus] = useState('upcoming');
  const {text, setText, query} = useSearchText();
  const eventsQuery = useListStaffEventsInfiniteQuery({status, query});
  const createAction = {
    label: 'New event',
    icon: PlusIcon,
    onPress: () => navigation.navigate('StaffEventForm'),
  };

  function renderEvent(event) {
    return (
      <EventRow
        event={event}
        onPress={() => navigation.navigate('StaffEvent', {eventId: event.id})}>
        <ChipRow>
          <EventStatusChip event={event} />
          <Chip icon={TicketIcon} label={describeSales(event).label} />
        </ChipRow>
      </EventRow>
    );
  }

  return (
    <Screen
      title="Events"
      headerRight={<IconButton {...createAction} />}
      headerContent={
        <SearchField value={text} onChangeText={setText} placeholder="Search events" />
      }>
      <PagedList
        query={eventsQuery}
        header={
          <FilterChips
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={renderEvent}
        emptyState={
          query ? (
            <EmptyState
              icon={MagnifyingGlassIcon}
              title="No matching events"
              message="Try other words, or another filter."
              action={{label: 'Clear search', onPress: () => setText('')}}
            />
          ) : (
            <EmptyState
              icon={CalendarDaysIcon}
              title={EMPTY_TITLES[status]}
              message="A new event stays a draft until you publish it."
              action={{...createAction, label: 'Create an event'}}
            />
          )
        }
      />
    </Screen>
  );
}
