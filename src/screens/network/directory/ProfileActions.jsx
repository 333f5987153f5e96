import {useNavigation} from '@react-navigation/native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import MessageButton from '../MessageButton';
import {useConnectAction} from '../useConnectAction';

/** @param {{profile: import('../../../services/api/generated/schema').UserProfile}} props */
export default function ProfileActions({profile}) {
  const {id: userId, canMessage, connectionId} = profile;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const connectAction = useConnectAction(profile);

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
        <Button label="Connect" size="compact" variant="accent" {...connectAction} />
      )}
      {canMessage && <MessageButton userId={userId} variant={connectionId ? 'accent' : 'header'} />}
    </ButtonRow>
  );
}
