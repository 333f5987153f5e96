import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';

import IconButton from '../../../components/buttons/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useCsvExport} from '../common/useCsvExport';

export default function AttendeeListMenu({eventId}) {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const [exportAttendees, isExporting] = useCsvExport(`/staff/events/${eventId}/attendees.csv`);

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
