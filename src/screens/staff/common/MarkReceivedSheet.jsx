import DetailTable from '../../../components/payment/DetailTable';
import {useRecordInvoicePaymentMutation} from '../../../services/api';
import {formatMoney} from '../../../utils/money';
import ConfirmRequestSheet from './ConfirmRequestSheet';

const CONSEQUENCES = {
  registration: 'They get their tickets and a receipt.',
  membership_term: 'They get a year of membership and a receipt.',
};

/** @param {{invoice: import('../../../services/api/generated/schema').OpenInvoice}} props */
export default function MarkReceivedSheet({invoice, ...sheetProps}) {
  const {id: purchaseId, purchaseType, payerName, reference, amountCents, currency} = invoice;
  const [recordPayment] = useRecordInvoicePaymentMutation();

  return (
    <ConfirmRequestSheet
      title={`Received ${formatMoney(amountCents, currency)}?`}
      message={CONSEQUENCES[purchaseType]}
      confirmLabel="Mark received"
      successMessage="Payment recorded"
      onConfirm={() => recordPayment({invoicePayment: {purchaseType, purchaseId}}).unwrap()}
      {...sheetProps}>
      <DetailTable
        rows={[
          {label: 'Payer', value: payerName},
          {label: 'Invoice', value: reference},
        ]}
      />
    </ConfirmRequestSheet>
  );
}
