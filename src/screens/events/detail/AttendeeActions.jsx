import {useNavigation} from '@react-navigation/native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import OfflineDownloadRow from '../files/OfflineDownloadRow';

/** What a ticket gives access to. Staff can join the event room without one. */
export default function AttendeeActions({event, agenda}) {
  const navigation = useNavigation();
  const isStaff = useCurrentUser()?.role === 'staff';
  const isRegistered = event.viewerState === 'registered';

  if (!event.published || event.cancelledAt || !(isRegistered || isStaff)) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={ChatBubbleLeftRightIcon}
        title="Join event room"
        subtitle="Chat with attendees and staff"
        onPress={() => navigation.navigate('Conversation', {eventId: event.id})}
      />
      {isRegistered && (
        <ListRow
          icon={UserGroupIcon}
          title="Attendees"
          subtitle="Find people with your interests"
          onPress={() => navigation.navigate('AttendeeList', {eventId: event.id})}
        />
      )}
      {isRegistered && agenda && <OfflineDownloadRow agenda={agenda} />}
    </RowGroup>
  );
}
