import {useNavigation} from '@react-navigation/native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import ActionSheet from '../../../components/sheets/ActionSheet';
import {
  useDeleteEventMutation,
  usePublishEventMutation,
  useUnpublishEventMutation,
} from '../../../services/api';
import {getPhase} from '../../../utils/events';
import ConfirmRequestSheet from '../common/ConfirmRequestSheet';
import CancelEventSheet from './CancelEventSheet';
import DuplicateEventSheet from './DuplicateEventSheet';

function listMenuItems(event) {
  const isLive = event.published && !event.cancelledAt;
  const canCancel = isLive && getPhase(event, Date.now()) !== 'ended';
  return [
    {name: 'duplicate', label: 'Duplicate', icon: DocumentDuplicateIcon},
    isLive && event.soldCount === 0 && {name: 'unpublish', label: 'Unpublish', icon: EyeSlashIcon},
    canCancel && {name: 'cancel', label: 'Cancel event', icon: XCircleIcon, isDestructive: true},
    !event.hasRegistrations && {
      name: 'delete',
      label: 'Delete event',
      icon: TrashIcon,
      isDestructive: true,
    },
  ].filter(Boolean);
}

/**
 * The event's menu and the sheet of each action. `sheetName` names the visible one, or is null.
 *
 * @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props
 */
export default function EventSheets({event, sheetName, onSheetChange}) {
  const navigation = useNavigation();
  const [publishEvent] = usePublishEventMutation();
  const [unpublishEvent] = useUnpublishEventMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const eventId = event.id;

  function getSheetProps(name) {
    return {isVisible: sheetName === name, onClose: () => onSheetChange(null)};
  }

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={event.title}
        closeLabel="Done"
        actions={listMenuItems(event).map(item => ({
          ...item,
          onPress: () => onSheetChange(item.name),
        }))}
      />
      <ConfirmRequestSheet
        {...getSheetProps('publish')}
        title="Publish this event?"
        message={
          event.ticketTypes.length > 0
            ? 'Everyone can see it, and register once its tickets are on sale.'
            : 'Everyone can see it, but nobody can register until you add a ticket type.'
        }
        confirmLabel="Publish now"
        successMessage="Event published"
        onConfirm={() => publishEvent({eventId}).unwrap()}
      />
      <ConfirmRequestSheet
        {...getSheetProps('unpublish')}
        title="Unpublish this event?"
        message="It becomes a draft that only staff can see. Shared links stop working."
        confirmLabel="Make it a draft"
        successMessage="Event unpublished"
        onConfirm={() => unpublishEvent({eventId}).unwrap()}
      />
      <ConfirmRequestSheet
        {...getSheetProps('delete')}
        title="Delete this event?"
        message="Its tickets, sessions, speakers and presentations are removed for good."
        confirmLabel="Yes, delete it"
        successMessage="Event deleted"
        isDestructive
        onConfirm={() => deleteEvent({eventId}).unwrap()}
        onSuccess={navigation.goBack}
      />
      <DuplicateEventSheet {...getSheetProps('duplicate')} event={event} />
      <CancelEventSheet {...getSheetProps('cancel')} event={event} />
    </>
  );
}
