import {useNavigation} from '@react-navigation/native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import {showToast} from '../../../components/feedback/toast';
import DetailTable from '../../../components/payment/DetailTable';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCheckInTicketMutation, useUndoCheckinMutation} from '../../../services/api';
import {formatDateTime} from '../../../utils/dates';
import {formatPrice} from '../../../utils/money';
import {joinWithDot} from '../../../utils/text';
import {formatTicketCode} from '../../../utils/ticketCodes';
import MarkReceivedSheet from '../common/MarkReceivedSheet';
import CancelSeatSheet from './CancelSeatSheet';

function buildDetailRows(attendee, timeZone) {
  const {ticketTypeName, priceCents, currency, buyerName, checkedInAt} = attendee;
  return [
    {label: 'Ticket', value: joinWithDot(ticketTypeName, formatPrice(priceCents, currency))},
    {label: 'Code', value: formatTicketCode(attendee.ticketCode)},
    {label: 'Email', value: attendee.holderEmail},
    {label: 'Ordered by', value: buyerName !== attendee.holderName && buyerName},
    {label: 'Invoice', value: attendee.invoiceReference},
    {label: 'Checked in', value: checkedInAt && formatDateTime(checkedInAt, timeZone)},
  ].filter(row => row.value);
}

function buildInvoice(attendee) {
  return {
    id: attendee.registrationId,
    purchaseType: 'registration',
    payerName: attendee.buyerName,
    reference: attendee.invoiceReference,
    amountCents: attendee.priceCents * attendee.seatCount,
    currency: attendee.currency,
  };
}

/**
 * One ticket's details and actions. `sheetName` is 'menu', 'payment', 'cancellation' or null.
 *
 * @param {{attendee: import('../../../services/api/generated/schema').StaffAttendee}} props
 */
export default function AttendeeSheets({eventId, timeZone, attendee, sheetName, onSheetChange}) {
  const {id: ticketId, ticketCode, holderName, status, invoiceReference, paymentId} = attendee;
  const navigation = useNavigation();
  const [checkInTicket] = useCheckInTicketMutation();
  const [undoCheckin] = useUndoCheckinMutation();
  const hasOpenInvoice = status === 'held' && Boolean(invoiceReference);

  const [checkInAttendee] = useAsyncAction(async () => {
    const {result} = await checkInTicket({checkinRequest: {eventId, ticketCode}}).unwrap();
    const toastsByResult = {
      checked_in: {message: `Checked in: ${holderName}`},
      already_checked_in: {message: `${holderName} is already checked in`, tone: 'warning'},
      invalid: {message: 'This ticket is no longer valid', tone: 'danger'},
    };
    showToast(toastsByResult[result]);
  });
  const [undoAttendeeCheckin] = useAsyncAction(async () => {
    await undoCheckin({ticketId}).unwrap();
    showToast({message: `Check-in undone: ${holderName}`, tone: 'neutral'});
  });

  function getSheetProps(name) {
    return {isVisible: sheetName === name, onClose: () => onSheetChange(null)};
  }

  return (
    <>
      <ActionSheet
        title={holderName}
        actions={[
          status === 'confirmed' && {label: 'Check in', icon: CheckIcon, onPress: checkInAttendee},
          status === 'checked_in' && {
            label: 'Undo check-in',
            icon: ArrowUturnLeftIcon,
            onPress: undoAttendeeCheckin,
          },
          hasOpenInvoice && {
            label: 'Mark invoice received',
            icon: BanknotesIcon,
            onPress: () => onSheetChange('payment'),
          },
          paymentId && {
            label: 'View receipt',
            icon: DocumentTextIcon,
            onPress: () => navigation.navigate('Receipt', {paymentId}),
          },
          status !== 'cancelled' && {
            label: paymentId ? 'Cancel and refund' : 'Cancel ticket',
            icon: XCircleIcon,
            isDestructive: true,
            onPress: () => onSheetChange('cancellation'),
          },
        ]}
        closeLabel="Done"
        {...getSheetProps('menu')}>
        <DetailTable rows={buildDetailRows(attendee, timeZone)} />
      </ActionSheet>
      <MarkReceivedSheet invoice={buildInvoice(attendee)} {...getSheetProps('payment')} />
      <CancelSeatSheet attendee={attendee} {...getSheetProps('cancellation')} />
    </>
  );
}
