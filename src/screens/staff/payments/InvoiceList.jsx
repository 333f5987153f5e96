import {useState} from 'react';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';

import Chip from '../../../components/chips/Chip';
import EmptyState from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/lists/PagedList';
import {useListOpenInvoicesInfiniteQuery} from '../../../services/api';
import {formatCalendarDate, formatDate} from '../../../utils/dates';
import MarkReceivedSheet from '../common/MarkReceivedSheet';
import OutstandingAmountCard from './OutstandingAmountCard';

const EMPTY_STATE = (
  <EmptyState
    icon={DocumentTextIcon}
    title="No open invoices"
    message="Invoices for tickets and dues wait here until you mark them received."
  />
);

export default function InvoiceList({query, noMatchState}) {
  const invoicesQuery = useListOpenInvoicesInfiniteQuery({query});
  const [sheet, setSheet] = useState(null);

  /** @param {import('../../../services/api/generated/schema').OpenInvoice} invoice */
  function renderInvoice(invoice) {
    const {reference, dueDate, createdAt} = invoice;
    return (
      <OutstandingAmountCard
        record={invoice}
        actionLabel="Mark received"
        onAction={() => setSheet({invoice, isVisible: true})}>
        <Chip icon={DocumentTextIcon} label={reference} />
        <Chip
          icon={ClockIcon}
          label={dueDate ? `Due ${formatCalendarDate(dueDate)}` : `Sent ${formatDate(createdAt)}`}
        />
      </OutstandingAmountCard>
    );
  }

  return (
    <>
      <PagedList
        query={invoicesQuery}
        variant="cards"
        renderItem={renderInvoice}
        emptyState={query ? noMatchState : EMPTY_STATE}
      />
      {sheet && (
        <MarkReceivedSheet {...sheet} onClose={() => setSheet({...sheet, isVisible: false})} />
      )}
    </>
  );
}
