import {useNavigation} from '@react-navigation/native';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {formatCount} from '../../../utils/text';
import {describeCheckIns} from '../common/eventFigures';

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function AttendanceSection({event}) {
  const navigation = useNavigation();
  const {id: eventId, ticketCount} = event;

  return (
    <Section title="Attendance">
      <RowGroup>
        <ListRow
          icon={UsersIcon}
          title="Attendees"
          subtitle={formatCount(ticketCount, 'ticket holder')}
          onPress={() => navigation.navigate('StaffAttendees', {eventId})}
        />
        {!event.cancelledAt && (
          <ListRow
            icon={QrCodeIcon}
            title="Check-in scanner"
            subtitle={describeCheckIns(event).label}
            onPress={() => navigation.navigate('CheckinScanner', {eventId})}
          />
        )}
      </RowGroup>
    </Section>
  );
}
