import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useGetMyTicketsQuery, useGetRegistrationOptionsQuery} from '../../../services/api';
import {hasBlockingError} from '../../../utils/errors';
import RegistrationFlow from './RegistrationFlow';
import {useCanPresentModal} from './useCanPresentModal';

export default function RegistrationScreen({route}) {
  const {eventId, ticketTypeId, opensPayment = false} = route.params;
  const canPresentModal = useCanPresentModal();
  const optionsQuery = useGetRegistrationOptionsQuery({eventId});
  // My tickets stays current while this screen is closed, which its own cached response does not.
  const ticketsQuery = useGetMyTicketsQuery();
  useRefetchOnFocus(optionsQuery);

  const queries = [optionsQuery, ticketsQuery];
  const blockingQuery = queries.find(query => !query.currentData || hasBlockingError(query));
  if (blockingQuery) {
    return (
      <Screen title="Register">
        <QueryBoundary query={blockingQuery} skeleton={<ListSkeleton rowCount={3} />} />
      </Screen>
    );
  }

  const {events, unpaidRegistrations} = ticketsQuery.currentData;
  const isForEvent = ({event}) => event.id === eventId;
  const tickets = events.find(isForEvent)?.tickets ?? [];
  return (
    <RegistrationFlow
      key={eventId}
      options={optionsQuery.currentData}
      unpaidOrder={unpaidRegistrations.find(isForEvent)}
      hasTicket={tickets.some(ticket => ticket.isHolder)}
      initialTicketTypeId={ticketTypeId}
      opensPayment={opensPayment && canPresentModal}
      onRefresh={() => Promise.all(queries.map(query => query.refetch()))}
    />
  );
}
