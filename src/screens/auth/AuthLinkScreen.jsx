import Button from '../../components/buttons/Button';
import EmailText from '../../components/text/EmailText';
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
        This link signs you out on this phone, and signs you in as
        <EmailText email={link.email} />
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
        subtitle={
          <>
            Sign in with your current address. Then open this link again to change it to
            <EmailText email={link.email} />
          </>
        }>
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
