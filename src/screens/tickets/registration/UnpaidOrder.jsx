import {useState} from 'react';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import EventRow from '../../../components/lists/EventRow';
import RowGroup from '../../../components/lists/RowGroup';
import DetailTable from '../../../components/payment/DetailTable';
import HoldCountdown from '../../../components/payment/HoldCountdown';
import InvoiceCard from '../../../components/payment/InvoiceCard';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import Text from '../../../components/text/Text';
import {useAcceptsCards} from '../../../hooks/useAcceptsCards';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useCancelHoldMutation} from '../../../services/api';
import {formatMoney} from '../../../utils/money';

/** @param {{order: import('../../../services/api/generated/schema').RegistrationDetail}} props */
export default function UnpaidOrder({order, onPay, onCancelled}) {
  const acceptsCards = useAcceptsCards();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelHold] = useCancelHoldMutation();
  const [cancelOrder, isCancelling] = useAsyncAction(async () => {
    await cancelHold({registrationId: order.id}).unwrap();
    onCancelled();
  });
  const total = formatMoney(order.totalCents, order.currency);
  const canPay = !order.isPaymentPending && (acceptsCards || !order.invoice);

  return (
    <Screen
      title="Your order"
      offlineMessage="Reconnect to pay"
      footer={
        canPay && (
          <Button
            label={order.invoice ? 'Pay by card instead' : 'Resume payment'}
            disabled={!isOnline || isCancelling}
            onPress={onPay}
          />
        )
      }>
      <ScrollContent>
        <RowGroup>
          <EventRow event={order.event} />
        </RowGroup>
        {order.isPaymentPending && (
          <Banner
            tone="warning"
            title="We’re confirming your payment."
            message="This can take a few minutes. Your seats stay held, and we’ll let you know."
          />
        )}
        {order.invoice && (
          <InvoiceCard invoice={order.invoice}>
            <Text variant="caption" color="textSecondary">
              Your seats are held until the due date. You get your tickets when the payment arrives.
            </Text>
          </InvoiceCard>
        )}
        <Section title="Summary">
          <Card>
            {order.status === 'pending_payment' && <HoldCountdown registration={order} />}
            <DetailTable
              rows={[
                {label: `${order.quantity} × ${order.ticketTypeName}`, value: total},
                {label: 'For', value: order.tickets.map(ticket => ticket.holderName).join('\n')},
                {label: 'Total', value: total, isEmphasized: true},
              ]}
            />
          </Card>
        </Section>
        {!order.isPaymentPending && (
          <Button
            label="Cancel order"
            variant="danger"
            isBusy={isCancelling}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScrollContent>
      <DeferredConfirmSheet
        isVisible={isConfirming}
        title="Cancel this order?"
        message="Your seats go back on sale, and there’s nothing to pay."
        confirmLabel="Release seats"
        cancelLabel="Keep order"
        isDestructive
        onConfirm={cancelOrder}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
