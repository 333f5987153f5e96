import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';

import Touchable from '../../../components/buttons/Touchable';
import Chip from '../../../components/chips/Chip';
import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/lists/PagedList';
import Text from '../../../components/text/Text';
import {useListLedgerEntriesInfiniteQuery} from '../../../services/api';
import {spacing} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';
import RecordSummary from './RecordSummary';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'payments', label: 'Payments'},
  {value: 'refunds', label: 'Refunds'},
];
const METHOD_LABELS = {card: 'Card', manual: 'Recorded by staff'};

export default function LedgerList() {
  const [kind, setKind] = useState(null);
  const entriesQuery = useListLedgerEntriesInfiniteQuery({kind});

  return (
    <PagedList
      query={entriesQuery}
      header={<FilterChips label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
      renderItem={entry => <LedgerRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={BanknotesIcon}
          title={kind === 'refunds' ? 'No refunds yet' : 'No payments yet'}
          message="Every payment and refund for tickets and dues shows here."
        />
      }
    />
  );
}

function getStatusChip({isRefund, method, status}) {
  if (status === 'failed') {
    return {label: 'Failed', tone: 'danger'};
  }
  if (status === 'pending') {
    return {label: method === 'manual' ? 'To refund' : 'Processing', tone: 'warning'};
  }
  return isRefund ? {label: 'Refunded'} : null;
}

/** @param {{entry: import('../../../services/api/generated/schema').LedgerEntry}} props */
function LedgerRow({entry}) {
  const navigation = useNavigation();
  const statusChip = getStatusChip(entry);
  const hasReceipt = entry.isRefund || entry.status === 'succeeded';
  const openReceipt = () => navigation.navigate('Receipt', {paymentId: entry.paymentId});

  return (
    <Touchable disabled={!hasReceipt} isDimmed={false} onPress={openReceipt} style={styles.row}>
      <RecordSummary record={entry} isNegative={entry.isRefund} />
      <Text variant="caption" color="textSecondary">
        {joinWithDot(formatDate(entry.createdAt), METHOD_LABELS[entry.method])}
      </Text>
      {statusChip && <Chip {...statusChip} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
