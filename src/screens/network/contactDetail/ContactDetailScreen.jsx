import ErrorState from '../../../components/ErrorState';
import ProfileSkeleton from '../../../components/ProfileSkeleton';
import Screen from '../../../components/Screen';
import {useGetConnectionQuery} from '../../../services/api';
import {isInaccessible} from '../../../utils/errors';
import {useEditedConnection} from '../useEditedConnection';
import ContactDetail from './ContactDetail';

export default function ContactDetailScreen({route}) {
  const {connectionId, listedConnection} = route.params;
  const {currentData, error, isFetching, refetch} = useGetConnectionQuery({connectionId});
  // The list's copy lets a contact that was never opened show offline.
  const fallbackConnection = listedConnection?.id === connectionId ? listedConnection : undefined;
  const connection = useEditedConnection(currentData ?? fallbackConnection);

  if (connection && !isInaccessible(error)) {
    return <ContactDetail key={connectionId} connection={connection} onRefresh={refetch} />;
  }
  return (
    <Screen title="Contact">
      {error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <ProfileSkeleton />
      )}
    </Screen>
  );
}
