import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import {showToast} from '../../../components/feedback/toast';
import ActionSheet from '../../../components/sheets/ActionSheet';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useUpdateAttendeeListingMutation} from '../../../services/api';
import {isFuture} from '../../../utils/dates';
import {formatEventInstant} from '../../../utils/events';
import CancelTicketSheet from './CancelTicketSheet';
import RenameSheet from './RenameSheet';
import TransferSheet from './TransferSheet';

function describeChangePolicy({changeDeadline, checkedInAt}, event) {
  if (isFuture(changeDeadline)) {
    return `Changes and transfers close ${formatEventInstant(changeDeadline, event)}.`;
  }
  return changeDeadline || checkedInAt
    ? 'This ticket can no longer be changed or transferred.'
    : 'Only the person who bought this ticket can change it.';
}

export default function TicketMenu({isVisible, event, ticket, paymentId, onClose}) {
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  // A sheet keeps the ticket that it was opened for, even if a refetch changes the visible one.
  const [sheet, setSheet] = useState({name: null, ticket});
  const [updateListing] = useUpdateAttendeeListingMutation();
  const [toggleListing] = useAsyncAction(async () => {
    const isListed = !ticket.isListed;
    await updateListing({eventId: event.id, attendeeListingUpdate: {isListed}}).unwrap();
    showToast({message: isListed ? 'You’re in the attendee list' : 'You left the attendee list'});
  });

  function createSheetAction(name, label, icon) {
    return {label, icon, disabled: isOffline, onPress: () => setSheet({name, ticket})};
  }

  function createLinkAction(label, icon, routeName, params) {
    return {label, icon, onPress: () => navigation.navigate(routeName, params)};
  }

  const canChange = isFuture(ticket.changeDeadline);
  const actions = [
    createLinkAction('View event', CalendarDaysIcon, 'EventDetail', {eventId: event.id}),
    paymentId && createLinkAction('View receipt', DocumentTextIcon, 'Receipt', {paymentId}),
    ticket.priceCents > 0 &&
      isFuture(event.endsAt) &&
      createLinkAction('Buy more tickets', PlusIcon, 'Registration', {eventId: event.id}),
    ticket.isHolder && {
      label: ticket.isListed ? 'Hide me from the attendee list' : 'Show me in the attendee list',
      icon: UsersIcon,
      disabled: isOffline,
      onPress: toggleListing,
    },
    canChange && createSheetAction('rename', 'Change name', PencilSquareIcon),
    canChange && createSheetAction('transfer', 'Transfer ticket', ArrowsRightLeftIcon),
    isFuture(ticket.cancellationDeadline) && {
      ...createSheetAction('cancel', 'Cancel ticket', XCircleIcon),
      isDestructive: true,
    },
  ];
  const sheetProps = {ticket: sheet.ticket, onClose: () => setSheet({...sheet, name: null})};

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={ticket.holderName}
        actions={actions}
        closeLabel="Done"
        onClose={onClose}>
        <Text variant="caption" color="textSecondary">
          {describeChangePolicy(ticket, event)}
        </Text>
      </ActionSheet>
      <RenameSheet isVisible={sheet.name === 'rename'} {...sheetProps} />
      <TransferSheet isVisible={sheet.name === 'transfer'} {...sheetProps} />
      <CancelTicketSheet isVisible={sheet.name === 'cancel'} {...sheetProps} />
    </>
  );
}
