import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';

import Chip from '../../components/chips/Chip';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/lists/ListRow';
import PagedList from '../../components/lists/PagedList';
import Text from '../../components/text/Text';
import {useListCheckinConflictsInfiniteQuery} from '../../services/api';
import {formatTicketCode} from '../../utils/ticketCodes';
import {formatScanTime} from './scanText';

const LABELS_BY_REASON = {
  cancelled: 'Admitted after cancellation',
  unknown: 'Admitted with a replaced code',
  unpaid: 'Admitted without payment',
  wrong_event: 'Admitted to the wrong event',
};

export default function ConflictListScreen({navigation, route}) {
  const conflictsQuery = useListCheckinConflictsInfiniteQuery({eventId: route.params.eventId});

  return (
    <Screen title="Check-in conflicts">
      <PagedList
        query={conflictsQuery}
        header={
          <Banner message="An offline phone can’t see other scans, cancellations or transfers. The earliest scan of a valid ticket counts." />
        }
        renderItem={conflict => <ConflictRow conflict={conflict} />}
        emptyState={
          <EmptyState
            icon={CheckCircleIcon}
            tone="success"
            title="No conflicts"
            message="No ticket was admitted twice or after it was cancelled."
            action={{label: 'Done', onPress: () => navigation.goBack()}}
          />
        }
      />
    </Screen>
  );
}

/** @param {{conflict: import('../../services/api/generated/schema').CheckinConflict}} props */
function ConflictRow({conflict}) {
  const {checkedInAt, firstStaffName, scannedAt, staffName, timezone} = conflict;
  const rejectionLabel = LABELS_BY_REASON[conflict.reason];

  return (
    <ListRow title={conflict.attendeeName ?? `Code ${formatTicketCode(conflict.ticketCode)}`}>
      <Chip
        label={rejectionLabel ?? 'Admitted twice'}
        tone={rejectionLabel ? 'danger' : 'warning'}
      />
      {firstStaffName && (
        <Text variant="caption" color="textSecondary">
          Checked in at {formatScanTime(checkedInAt, timezone)} by {firstStaffName}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {firstStaffName ? 'Let in again' : 'Let in'} at {formatScanTime(scannedAt, timezone)} by{' '}
        {staffName}
      </Text>
    </ListRow>
  );
}
