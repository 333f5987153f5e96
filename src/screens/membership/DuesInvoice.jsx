import {useState} from 'react';

import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import InvoiceCard from '../../components/payment/InvoiceCard';
import DeferredConfirmSheet from '../../components/sheets/DeferredConfirmSheet';
import {useAcceptsCards} from '../../hooks/useAcceptsCards';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCancelOwnDuesInvoiceMutation} from '../../services/api';

/** @param {{membership: import('../../utils/membership').Membership}} props */
export default function DuesInvoice({membership: {invoice, nextExpiryDate}, checkout}) {
  const isOnline = useIsOnline();
  const acceptsCards = useAcceptsCards();
  const [cancelOwnDuesInvoice] = useCancelOwnDuesInvoiceMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const [cancelInvoice, isCancelling] = useAsyncAction(() => cancelOwnDuesInvoice().unwrap());

  function payByCard() {
    checkout.startCheckout({
      ...invoice,
      priceCents: invoice.amountCents,
      nextExpiryDate,
      isInvoiced: true,
    });
  }

  return (
    <InvoiceCard invoice={invoice}>
      <ButtonRow>
        <Button
          label="Cancel invoice"
          variant="secondary"
          size="compact"
          isBusy={isCancelling}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
        {acceptsCards && (
          <Button label="Pay by card" size="compact" disabled={!isOnline} onPress={payByCard} />
        )}
      </ButtonRow>
      <DeferredConfirmSheet
        isVisible={isConfirming}
        title="Cancel this invoice?"
        message="Its reference stops working. If you’ve already sent the money, keep the invoice."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep invoice"
        isDestructive
        onConfirm={cancelInvoice}
        onClose={() => setIsConfirming(false)}
      />
    </InvoiceCard>
  );
}
