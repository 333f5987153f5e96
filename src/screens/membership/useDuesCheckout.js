import {useRef, useState} from 'react';

import {showToast} from '../../components/feedback/toast';
import {useAcceptsCards} from '../../hooks/useAcceptsCards';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useGetOrganizationQuery,
  usePayMembershipMutation,
  useRequestDuesInvoiceMutation,
  useStartFreeTermMutation,
} from '../../services/api';
import {formatCalendarDate} from '../../utils/dates';

/**
 * @typedef {object} DuesOffer
 * @property {string} tierId
 * @property {string} tier The tier's name.
 * @property {number} priceCents
 * @property {string} currency
 * @property {string} nextExpiryDate
 * @property {boolean} [isInvoiced]
 */

// Another card would not help after these, so the sheet closes and the screen shows the new state.
const FINAL_ERROR_CODES = [
  'payment_in_progress',
  'payment_pending',
  'price_changed',
  'renewal_not_open',
];

function showPaymentResult({expiryDate, payments}) {
  showToast(
    payments[0]?.status === 'pending'
      ? {message: 'Your payment is being processed', tone: 'neutral'}
      : {message: `You’re a member through ${formatCalendarDate(expiryDate)}`},
  );
}

/**
 * `startCheckout(offer)` takes a DuesOffer. `sheetProps` are for PaymentSheet, and null until it
 * first opens. `onComplete` runs once the sheet has closed, unless the user cancelled it.
 */
export function useDuesCheckout({onComplete} = {}) {
  const {data: organization} = useGetOrganizationQuery();
  const acceptsCards = useAcceptsCards();
  const [payMembership] = usePayMembershipMutation();
  const [requestDuesInvoice] = useRequestDuesInvoiceMutation();
  const [startFreeTerm] = useStartFreeTermMutation();
  const [offer, setOffer] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCompleteRef = useRef(false);

  const [startCheckout, isStarting] = useAsyncAction(async selectedOffer => {
    if (selectedOffer.priceCents === 0) {
      const termRequest = {tierId: selectedOffer.tierId};
      showPaymentResult(await startFreeTerm({termRequest}).unwrap());
      onComplete?.();
      return;
    }
    setOffer(selectedOffer);
    setIsSheetVisible(true);
  });

  function completeCheckout() {
    isCompleteRef.current = true;
    setIsSheetVisible(false);
  }

  async function payByCard(paymentToken) {
    const {tierId, priceCents} = offer;
    const duesCardPayment = {paymentToken, tierId, expectedAmountCents: priceCents};
    try {
      showPaymentResult(await payMembership({duesCardPayment}).unwrap());
    } catch (error) {
      if (!FINAL_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      showToast({message: error.message, tone: 'warning'});
    }
    completeCheckout();
  }

  async function requestInvoice() {
    await requestDuesInvoice({termRequest: {tierId: offer.tierId}}).unwrap();
    showToast({message: 'Your invoice is ready'});
    completeCheckout();
  }

  const sheetProps = offer && {
    isVisible: isSheetVisible,
    description: `${offer.tier} membership`,
    note: `Valid through ${formatCalendarDate(offer.nextExpiryDate)}`,
    amountCents: offer.priceCents,
    currency: offer.currency,
    acceptsCards,
    onPay: payByCard,
    onRequestInvoice:
      organization?.acceptsInvoices && !offer.isInvoiced ? requestInvoice : undefined,
    onClose: () => setIsSheetVisible(false),
    onDismiss: () => isCompleteRef.current && onComplete?.(),
  };

  return {startCheckout, isStarting, sheetProps};
}
