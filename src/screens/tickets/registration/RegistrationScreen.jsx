import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useGetRegistrationOptionsQuery} from '../../../services/api';
import {hasBlockingError} from '../../../utils/errors';
import RegistrationFlow from './RegistrationFlow';

export default function RegistrationScreen({route}) {
  const {eventId, ticketTypeId} = route.params;
  const optionsQuery = useGetRegistrationOptionsQuery({eventId});
  useRefetchOnFocus(optionsQuery);

  if (!optionsQuery.currentData || hasBlockingError(optionsQuery)) {
    return (
      <Screen title="Register">
        <QueryBoundary query={optionsQuery} skeleton={<ListSkeleton rowCount={3} />} />
      </Screen>
    );
  }
  return (
    <RegistrationFlow
      key={eventId}
      options={optionsQuery.currentData}
      initialTicketTypeId={ticketTypeId}
      onRefresh={optionsQuery.refetch}
    />
  );
}
