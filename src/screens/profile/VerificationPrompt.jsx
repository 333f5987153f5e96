import {useNavigation} from '@react-navigation/native';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';

import Card from '../../components/layout/Card';
import ListRow from '../../components/lists/ListRow';
import {formatEmail} from '../../utils/text';

/** @param {{user: import('../../services/api/generated/schema').Account}} props */
export default function VerificationPrompt({user: {isEmailVerified, pendingEmail}}) {
  const navigation = useNavigation();

  if (isEmailVerified && !pendingEmail) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon={EnvelopeIcon}
        tone="warning"
        title={pendingEmail ? 'Verify your new email' : 'Verify your email'}
        subtitle={
          pendingEmail
            ? formatEmail(pendingEmail)
            : 'Receive tickets and memberships sent to your address'
        }
        onPress={() => navigation.navigate('VerifyEmail')}
      />
    </Card>
  );
}
