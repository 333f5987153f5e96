import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {hasBlockingError} from '../../utils/errors';
import {useAgendaQuery} from './agenda/useAgendaQuery';
import EventFooter from './detail/EventFooter';
import EventProgram from './detail/EventProgram';
import EventSkeleton from './detail/EventSkeleton';
import EventToolbar from './detail/EventToolbar';
import {useEventQuery} from './detail/useEventQuery';

export default function EventDetailScreen({route}) {
  const {eventId} = route.params;
  const eventQuery = useEventQuery(eventId);
  const agendaQuery = useAgendaQuery(eventId);
  useRefetchOnFocus(agendaQuery);

  if (!eventQuery.currentData && !eventQuery.error) {
    return <EventSkeleton />;
  }

  const loadedEvent = hasBlockingError(eventQuery) ? undefined : eventQuery.currentData;
  // The cover replaces the standard header, and scrolls with the content.
  const screenProps = loadedEvent
    ? {header: null, offlineMessage: null, footer: <EventFooter event={loadedEvent} />}
    : {title: 'Event'};

  return (
    <Screen {...screenProps}>
      <QueryBoundary query={eventQuery}>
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
