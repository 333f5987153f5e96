import {useState} from 'react';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';

import Chip from '../../../components/chips/Chip';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import PagedList from '../../../components/lists/PagedList';
import {useSearchText} from '../../../hooks/useSearchText';
import {useListOpenInvoicesInfiniteQuery} from '../../../services/api';
import {formatCalendarDate, formatDate} from '../../../utils/dates';
import MarkReceivedSheet from '../common/MarkReceivedSheet';
import OutstandingAmountCard from './OutstandingAmountCard';

export default function InvoiceList() {
  const {text, setText, query} = useSearchText();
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
        header={
          <SearchField
            variant="surface"
            placeholder="Search reference or name"
            value={text}
            onChangeText={setText}
          />
        }
        renderItem={renderInvoice}
        emptyState={
          <EmptyState
            icon={DocumentTextIcon}
            title={query ? 'No open invoice matches' : 'No open invoices'}
            message={
              query
                ? 'Try part of the reference. A paid invoice is in the ledger.'
                : 'Invoices for tickets and dues wait here until you mark them received.'
            }
          />
        }
      />
      {sheet && (
        <MarkReceivedSheet {...sheet} onClose={() => setSheet({...sheet, isVisible: false})} />
      )}
    </>
  );
}
