import {useNavigation} from '@react-navigation/native';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {formatEmail} from '../../utils/text';

export default function AccountSection() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const needsVerification = Boolean(user.pendingEmail) || !user.isEmailVerified;

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon={EnvelopeIcon}
          hasIconCircle={false}
          title={needsVerification ? 'Verify email' : 'Change email'}
          subtitle={formatEmail(user.pendingEmail ?? user.email)}
          onPress={() => navigation.navigate(needsVerification ? 'VerifyEmail' : 'ChangeEmail')}
        />
        <ListRow
          icon={KeyIcon}
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={NoSymbolIcon}
          title="Blocked users"
          onPress={() => navigation.navigate('BlockList')}
        />
      </RowGroup>
    </Section>
  );
}
