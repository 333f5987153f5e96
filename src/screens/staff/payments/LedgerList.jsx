import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';

import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import FilterChips from '../../../components/FilterChips';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Text from '../../../components/Text';
import {useListLedgerEntriesInfiniteQuery} from '../../../services/api';
import {formatDate} from '../../../utils/dates';
import {formatMoney} from '../../../utils/money';
import {joinWithDot} from '../../../utils/text';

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
  const amount = formatMoney(entry.amountCents, entry.currency);
  const hasReceipt = entry.isRefund || entry.status === 'succeeded';
  const openReceipt = () => navigation.navigate('Receipt', {paymentId: entry.paymentId});

  return (
    <ListRow
      title={entry.payerName}
      subtitle={entry.description}
      trailing={
        <>
          <Text variant="label">{entry.isRefund ? `−${amount}` : amount}</Text>
          {statusChip && <Chip {...statusChip} />}
        </>
      }
      onPress={hasReceipt ? openReceipt : undefined}>
      <Text variant="caption" color="textSecondary">
        {joinWithDot(formatDate(entry.createdAt), METHOD_LABELS[entry.method])}
      </Text>
    </ListRow>
  );
}
