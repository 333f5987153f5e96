import {useState} from 'react';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import EventRow from '../../../components/lists/EventRow';
import PagedList from '../../../components/lists/PagedList';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useGetMyTicketsQuery, useListPastTicketEventsInfiniteQuery} from '../../../services/api';
import UpcomingTickets from './UpcomingTickets';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
];

export default function MyTicketsScreen({navigation}) {
  const [period, setPeriod] = useState('upcoming');
  const ticketsQuery = useGetMyTicketsQuery();
  const pastEventsQuery = useListPastTicketEventsInfiniteQuery({}, {skip: period !== 'past'});

  const periodControl = (
    <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
  );
  const emptyState = (
    <EmptyState
      icon={TicketIcon}
      title={`No ${period} tickets`}
      message="When you register for an event, your ticket is kept here and works offline."
      action={{label: 'Browse events', onPress: () => navigation.popTo('Tabs', {screen: 'Events'})}}
    />
  );

  return (
    <Screen title="My tickets" offlineMessage="Your tickets still work at the door">
      {period === 'past' ? (
        <PagedList
          query={pastEventsQuery}
          header={periodControl}
          emptyState={emptyState}
          renderItem={event => (
            <EventRow
              event={event}
              onPress={() => navigation.navigate('Ticket', {eventId: event.id})}
            />
          )}
        />
      ) : (
        <QueryBoundary query={ticketsQuery} skeleton={<ListSkeleton />}>
          {myTickets => (
            <ScrollContent onRefresh={ticketsQuery.refetch}>
              {periodControl}
              <UpcomingTickets myTickets={myTickets} emptyState={emptyState} />
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
