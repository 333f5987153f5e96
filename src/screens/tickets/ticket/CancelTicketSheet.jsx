import {showToast} from '../../../components/feedback/toast';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCancelOwnTicketMutation} from '../../../services/api';
import {formatMoney} from '../../../utils/money';

export default function CancelTicketSheet({isVisible, ticket, onClose}) {
  const isPaid = ticket.priceCents > 0;
  const [cancelOwnTicket] = useCancelOwnTicketMutation();
  const [cancelTicket, isCancelling] = useAsyncAction(async () => {
    await cancelOwnTicket({ticketId: ticket.id}).unwrap().finally(onClose);
    showToast({
      message: isPaid ? 'Ticket cancelled. Your refund is on its way.' : 'Ticket cancelled',
    });
  });
  const consequence = `The ticket for ${ticket.holderName} stops working, and the seat goes to someone else.`;
  const refund = `You get ${formatMoney(ticket.priceCents, ticket.currency)} back.`;

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Cancel this ticket?"
      message={isPaid ? `${consequence} ${refund}` : consequence}
      confirmLabel={isPaid ? 'Cancel and refund' : 'Give up my seat'}
      cancelLabel="Keep ticket"
      isDestructive
      isBusy={isCancelling}
      onConfirm={cancelTicket}
      onClose={onClose}
    />
  );
}
