import {useFormikContext} from 'formik';

import {showToast} from '../../../components/feedback/toast';
import FormCheckbox from '../../../components/form/FormCheckbox';
import FormSheet from '../../../components/form/FormSheet';
import {useCancelTicketsAsStaffMutation} from '../../../services/api';
import {formatMoney} from '../../../utils/money';
import {formatCount} from '../../../utils/text';

/** @param {{attendee: import('../../../services/api/generated/schema').StaffAttendee}} props */
export default function CancelSeatSheet({attendee, ...sheetProps}) {
  const {id, registrationId, holderName, buyerName, seatCount, status, paymentId} = attendee;
  const [cancelTickets] = useCancelTicketsAsStaffMutation();
  const isUnpaid = status === 'held';
  const consequence = isUnpaid
    ? `This cancels ${buyerName}’s whole unpaid order (${formatCount(seatCount, 'seat')}).`
    : `${holderName}’s ticket stops working, and the seat is released.`;

  function submitCancellation({isWholeOrder, isRefunded}) {
    const staffCancellation = {ticketId: isWholeOrder ? null : id, isRefunded};
    return cancelTickets({registrationId, staffCancellation}).unwrap();
  }

  return (
    <FormSheet
      title="Cancel this ticket?"
      message={`${consequence} It can’t be undone.`}
      confirmLabel={({isWholeOrder}) => (isWholeOrder ? 'Cancel the order' : 'Cancel ticket')}
      cancelLabel="Keep the ticket"
      isDestructive
      initialValues={{isWholeOrder: false, isRefunded: true}}
      onSubmit={submitCancellation}
      onSuccess={() => showToast({message: 'Ticket cancelled'})}
      {...sheetProps}>
      {seatCount > 1 && !isUnpaid && (
        <FormCheckbox
          name="isWholeOrder"
          title="Cancel the whole order"
          subtitle={`${buyerName} ordered ${seatCount} seats`}
        />
      )}
      {paymentId && <RefundCheckbox attendee={attendee} />}
    </FormSheet>
  );
}

function RefundCheckbox({attendee: {priceCents, currency, buyerName, paymentMethod}}) {
  const {values} = useFormikContext();

  return (
    <FormCheckbox
      name="isRefunded"
      title={`Refund ${formatMoney(priceCents, currency)}${values.isWholeOrder ? ' a seat' : ''}`}
      subtitle={
        paymentMethod === 'card'
          ? `To the card that ${buyerName} paid with`
          : `You return it to ${buyerName}, and mark it in Payments`
      }
    />
  );
}
