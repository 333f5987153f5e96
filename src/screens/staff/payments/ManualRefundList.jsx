import {useState} from 'react';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import Chip from '../../../components/chips/Chip';
import EmptyState from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/lists/PagedList';
import {
  useListLedgerEntriesInfiniteQuery,
  useMarkRefundReturnedMutation,
} from '../../../services/api';
import {formatDate} from '../../../utils/dates';
import {formatMoney} from '../../../utils/money';
import ConfirmRequestSheet from '../common/ConfirmRequestSheet';
import OutstandingAmountCard from './OutstandingAmountCard';

const EMPTY_STATE = (
  <EmptyState
    icon={ArrowUturnLeftIcon}
    title="Nothing to refund"
    message="Card refunds are automatic. Refunds of invoices and door payments wait here until you return the money."
  />
);

export default function ManualRefundList({query, noMatchState}) {
  const refundsQuery = useListLedgerEntriesInfiniteQuery({kind: 'to_return', query});
  const [sheet, setSheet] = useState(null);

  return (
    <>
      <PagedList
        query={refundsQuery}
        variant="cards"
        renderItem={refund => (
          <OutstandingAmountCard
            record={refund}
            actionLabel="Mark returned"
            onAction={() => setSheet({refund, isVisible: true})}>
            <Chip icon={ClockIcon} label={`Owed since ${formatDate(refund.createdAt)}`} />
          </OutstandingAmountCard>
        )}
        emptyState={query ? noMatchState : EMPTY_STATE}
      />
      {sheet && (
        <MarkReturnedSheet {...sheet} onClose={() => setSheet({...sheet, isVisible: false})} />
      )}
    </>
  );
}

/** @param {{refund: import('../../../services/api/generated/schema').LedgerEntry}} props */
function MarkReturnedSheet({refund, ...sheetProps}) {
  const [markReturned] = useMarkRefundReturnedMutation();

  return (
    <ConfirmRequestSheet
      title={`Returned ${formatMoney(refund.amountCents, refund.currency)}?`}
      message={`This records that you gave the money back to ${refund.payerName}. Lapel sends no money.`}
      confirmLabel="Mark returned"
      successMessage="Refund recorded"
      onConfirm={() => markReturned({refundId: refund.id}).unwrap()}
      {...sheetProps}
    />
  );
}
