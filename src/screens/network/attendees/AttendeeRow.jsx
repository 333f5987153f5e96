import {useNavigation} from '@react-navigation/native';

import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/PersonRow';
import Text from '../../../components/Text';
import {formatTag} from '../../../utils/text';
import {useConnectAction} from '../useConnectAction';

/** @param {{attendee: import('../../../services/api/generated/schema').ListedAttendee}} props */
export default function AttendeeRow({attendee}) {
  const {id: userId, connectionId, sharedInterests} = attendee;
  const navigation = useNavigation();
  const connectAction = useConnectAction(attendee);

  return (
    <PersonRow
      person={attendee}
      trailing={connectionId && <Chip label="Contact" tone="success" />}
      // The key resets the busy state when the list recycles this row.
      accessory={
        !connectionId && (
          <IconButton
            key={userId}
            label={`Connect with ${attendee.name}`}
            variant="muted"
            {...connectAction}
          />
        )
      }
      onPress={() =>
        connectionId
          ? navigation.navigate('ContactDetail', {connectionId})
          : navigation.navigate('Profile', {userId})
      }>
      {sharedInterests.length > 0 && (
        <Text variant="captionStrong" color="warning" numberOfLines={2}>
          In common: {sharedInterests.map(formatTag).join(', ')}
        </Text>
      )}
    </PersonRow>
  );
}
