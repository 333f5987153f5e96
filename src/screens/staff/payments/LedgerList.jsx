import {useState} from 'react';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';

import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/lists/PagedList';
import {useListLedgerEntriesInfiniteQuery} from '../../../services/api';
import LedgerRow from './LedgerRow';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'payments', label: 'Payments'},
  {value: 'refunds', label: 'Refunds'},
];

export default function LedgerList({query, noMatchState}) {
  const [kind, setKind] = useState(null);
  const entriesQuery = useListLedgerEntriesInfiniteQuery({kind, query});
  const emptyState = (
    <EmptyState
      icon={BanknotesIcon}
      title={kind === 'refunds' ? 'No refunds yet' : 'No payments yet'}
      message="Every payment and refund for tickets and dues shows here."
    />
  );

  return (
    <PagedList
      query={entriesQuery}
      header={<FilterChips label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
      renderItem={entry => <LedgerRow entry={entry} />}
      emptyState={query ? noMatchState : emptyState}
    />
  );
}
