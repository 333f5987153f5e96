import {useNavigation} from '@react-navigation/native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import Chip from '../../../components/Chip';
import PersonRow from '../../../components/PersonRow';
import Text from '../../../components/Text';
import {formatTag} from '../../../utils/text';
import ConnectButton from '../ConnectButton';

/** @param {{attendee: import('../../../services/api/generated/schema').ListedAttendee}} props */
export default function AttendeeRow({attendee}) {
  const {id: userId, connectionId, sharedInterests} = attendee;
  const navigation = useNavigation();

  return (
    <PersonRow
      person={attendee}
      trailing={connectionId && <Chip icon={CheckIcon} label="Contact" tone="success" />}
      // The key resets the busy state when the list recycles this row.
      accessory={
        !connectionId && (
          <ConnectButton key={userId} person={attendee} size="compact" variant="secondary" />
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
