import Button from '../../components/buttons/Button';
import Text from '../../components/text/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {getErrorMessage, isRefusal} from '../../utils/errors';
import AuthLayout from './AuthLayout';
import {useAuthLink} from './useAuthLink';

export default function AuthLinkScreen({navigation, route}) {
  const user = useCurrentUser();
  const {status, link, error, retryLink, switchAccount} = useAuthLink(route.params.token);
  const closeLabel = user ? 'Back to the app' : 'Back to sign in';
  const closeScreen = () => navigation.goBack();

  if (status === 'needsSwitch') {
    const subtitle = (
      <>
        This link is for <Text variant="label">{link.email}</Text>. Using it signs you out of{' '}
        <Text variant="label">{user.email}</Text> on this phone.
      </>
    );
    return (
      <AuthLayout title="Switch accounts?" subtitle={subtitle}>
        <Button label="Switch accounts" onPress={switchAccount} />
        <Button label="Stay signed in" variant="secondary" onPress={closeScreen} />
      </AuthLayout>
    );
  }
  if (status === 'needsOwner') {
    return (
      <AuthLayout
        title="Sign in first"
        subtitle={`This link confirms ${link.email} as a new address. Sign in to the account that asked for the change, with its current address, then open the link again.`}>
        <Button label={closeLabel} onPress={closeScreen} />
      </AuthLayout>
    );
  }
  if (status === 'failed') {
    const canRetry = !isRefusal(error);
    return (
      <AuthLayout title="That didn’t work" subtitle={getErrorMessage(error)}>
        {canRetry && <Button label="Retry" onPress={retryLink} />}
        <Button
          label={closeLabel}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={closeScreen}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="One moment" subtitle="We’re checking your link.">
      <Button label="Checking" variant="secondary" isBusy />
    </AuthLayout>
  );
}
