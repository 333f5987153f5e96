import {useNavigation} from '@react-navigation/native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import ConnectButton from '../ConnectButton';
import MessageButton from '../MessageButton';

/** @param {{profile: import('../../../services/api/generated/schema').UserProfile}} props */
export default function ProfileActions({profile}) {
  const {id: userId, connectionId} = profile;
  const navigation = useNavigation();
  const user = useCurrentUser();

  if (userId === user.id) {
    return (
      <Button
        label="Edit profile"
        icon={PencilSquareIcon}
        size="compact"
        variant="header"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }
  return (
    <ButtonRow>
      {connectionId ? (
        <Button
          label="View contact"
          icon={CheckIcon}
          size="compact"
          variant="header"
          onPress={() => navigation.navigate('ContactDetail', {connectionId})}
        />
      ) : (
        <ConnectButton person={profile} icon={UserPlusIcon} size="compact" variant="accent" />
      )}
      <MessageButton userId={userId} variant={connectionId ? 'accent' : 'header'} />
    </ButtonRow>
  );
}
