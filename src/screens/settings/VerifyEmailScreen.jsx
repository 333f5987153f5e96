import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';

import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {formatEmail} from '../../utils/text';
import VerificationForm from './VerificationForm';

export default function VerifyEmailScreen({navigation, route}) {
  const user = useCurrentUser();

  if (user.pendingEmail || !user.isEmailVerified) {
    return <VerificationForm user={user} wasJustSent={route.params?.wasJustSent} />;
  }
  return (
    <Screen title="Verify email">
      <ScrollContent>
        <EmptyState
          icon={CheckBadgeIcon}
          tone="success"
          title="You’re all set"
          message={`${formatEmail(user.email)} is verified. Use it to sign in.`}
          action={{label: 'Done', onPress: () => navigation.goBack()}}
        />
      </ScrollContent>
    </Screen>
  );
}
