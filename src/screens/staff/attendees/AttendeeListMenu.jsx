import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import {useDispatch} from 'react-redux';

import IconButton from '../../../components/buttons/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {shareServerFile} from '../../../services/api/transfers';

export default function AttendeeListMenu({eventId}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isVisible, setIsVisible] = useState(false);
  const [exportAttendees, isExporting] = useAsyncAction(() => {
    const url = `/staff/events/${eventId}/attendees.csv`;
    return dispatch(shareServerFile({url, fileName: 'attendees.csv', mimeType: 'text/csv'}));
  });

  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        label="Announce or export"
        isBusy={isExporting}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title="Attendees"
        actions={[
          {
            label: 'Send an announcement',
            icon: MegaphoneIcon,
            onPress: () => navigation.navigate('StaffAnnouncement', {eventId}),
          },
          {label: 'Export all as CSV', icon: ArrowUpTrayIcon, onPress: exportAttendees},
          {
            label: 'Check-in conflicts',
            icon: ExclamationTriangleIcon,
            onPress: () => navigation.navigate('CheckinConflicts', {eventId}),
          },
        ]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
