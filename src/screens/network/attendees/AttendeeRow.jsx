import {useNavigation} from '@react-navigation/native';

import IconButton from '../../../components/buttons/IconButton';
import Chip from '../../../components/chips/Chip';
import PersonRow from '../../../components/lists/PersonRow';
import Text from '../../../components/text/Text';
import {useTagSpellings} from '../../../hooks/useTagSpellings';
import {formatTag} from '../../../utils/text';
import {useConnectAction} from '../useConnectAction';

/** @param {{attendee: import('../../../services/api/generated/schema').ListedAttendee}} props */
export default function AttendeeRow({attendee}) {
  const {id: userId, connectionId} = attendee;
  const sharedInterests = useTagSpellings(attendee.sharedInterests);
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
