import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import DetailSkeleton from '../../components/skeletons/DetailSkeleton';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetEventQuery} from '../../services/api';
import {hasBlockingError} from '../../utils/errors';
import {useAgendaQuery} from './agenda/useAgendaQuery';
import EventFooter from './detail/EventFooter';
import EventProgram from './detail/EventProgram';
import EventToolbar from './detail/EventToolbar';

export default function EventDetailScreen({route}) {
  const {eventId} = route.params;
  const eventQuery = useGetEventQuery({eventId});
  const agendaQuery = useAgendaQuery(eventId);
  useRefetchOnFocus(agendaQuery);

  const loadedEvent = hasBlockingError(eventQuery) ? undefined : eventQuery.currentData;
  // The cover replaces the standard header, and scrolls with the content.
  const screenProps = loadedEvent
    ? {header: null, offlineMessage: null, footer: <EventFooter event={loadedEvent} />}
    : {title: 'Event'};

  return (
    <Screen {...screenProps}>
      <QueryBoundary query={eventQuery} skeleton={<DetailSkeleton />}>
        {event => (
          <>
            <EventToolbar event={event} />
            <EventProgram
              key={event.id}
              event={event}
              agendaQuery={agendaQuery}
              onRefresh={() => Promise.all([eventQuery.refetch(), agendaQuery.refetch()])}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
