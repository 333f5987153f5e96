import HoldCountdown from '../../../components/payment/HoldCountdown';
import PaymentSheet from '../../../components/payment/PaymentSheet';
import {useAcceptsCards} from '../../../hooks/useAcceptsCards';
import {usePayRegistrationMutation, useRequestTicketInvoiceMutation} from '../../../services/api';

/** @param {{order: import('../../../services/api/generated/schema').RegistrationDetail}} props */
export default function OrderPaymentSheet({
  order,
  acceptsInvoice,
  onOrderChange,
  onClose,
  ...sheetProps
}) {
  const acceptsCards = useAcceptsCards();
  const [payRegistration] = usePayRegistrationMutation();
  const [requestTicketInvoice] = useRequestTicketInvoiceMutation();
  const registrationId = order.id;

  async function payOrder(paymentToken) {
    onOrderChange(await payRegistration({registrationId, cardPayment: {paymentToken}}).unwrap());
  }

  async function requestInvoice() {
    onOrderChange(await requestTicketInvoice({registrationId}).unwrap());
    onClose();
  }

  return (
    <PaymentSheet
      description={`${order.quantity} × ${order.ticketTypeName}`}
      amountCents={order.totalCents}
      currency={order.currency}
      acceptsCards={acceptsCards}
      headerRight={<HoldCountdown registration={order} />}
      onPay={payOrder}
      onRequestInvoice={acceptsInvoice && !order.invoice ? requestInvoice : undefined}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
