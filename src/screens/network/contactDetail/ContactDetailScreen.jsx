import {useSelector} from 'react-redux';

import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import {useGetConnectionQuery} from '../../../services/api';
import {selectFollowUps} from '../../../store/connectionOutbox';
import {isInaccessible} from '../../../utils/errors';
import {useEditedConnection} from '../useEditedConnection';
import ContactDetail from './ContactDetail';

export default function ContactDetailScreen({route}) {
  const {connectionId, listedConnection} = route.params;
  const {currentData, error, isFetching, refetch} = useGetConnectionQuery({connectionId});
  const followUps = useSelector(selectFollowUps) ?? [];
  // These copies let a contact that was never opened show offline, from its row or its reminder.
  const fallbackConnection = [listedConnection, ...followUps].find(
    copy => copy?.id === connectionId,
  );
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
