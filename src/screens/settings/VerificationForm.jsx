import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import SendCodeButton from '../../components/buttons/SendCodeButton';
import TextButton from '../../components/buttons/TextButton';
import FormCodeField from '../../components/form/FormCodeField';
import FormError from '../../components/form/FormError';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import EmailText from '../../components/text/EmailText';
import Text from '../../components/text/Text';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useCancelEmailChangeMutation,
  useCompleteEmailChangeMutation,
  useSendVerificationMailMutation,
  useVerifyLinkMutation,
} from '../../services/api';
import {startSession} from '../../store/sessionThunks';
import {codeFormSchema} from '../../utils/accountSchemas';
import {MINUTE_MS} from '../../utils/dates';
import {createSubmitHandler} from '../../utils/forms';

// A code lasts 15 minutes, and the user needs some of them to find it.
const MAX_SIGN_UP_CODE_AGE_MS = 10 * MINUTE_MS;

/** Verifies the pending address of `user` if there is one, and otherwise the current address. */
export default function VerificationForm({user, wasJustSent}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [cancelEmailChange] = useCancelEmailChangeMutation();
  const [completeEmailChange] = useCompleteEmailChangeMutation();
  const [sendVerificationMail] = useSendVerificationMailMutation();
  const [verifyLink] = useVerifyLinkMutation();
  const email = user.pendingEmail ?? user.email;

  const [sendFirstCode] = useAsyncAction(() => sendVerificationMail().unwrap());
  const handleMount = useEffectEvent(() => {
    const hasSignUpCode = Date.now() - Date.parse(user.createdAt) < MAX_SIGN_UP_CODE_AGE_MS;
    if (!wasJustSent && !hasSignUpCode) {
      sendFirstCode();
    }
  });
  useEffect(() => handleMount(), []);

  const submitCode = createSubmitHandler(async ({verificationCode}) => {
    const challengeAnswer = {email, verificationCode};
    if (user.pendingEmail) {
      await completeEmailChange({challengeAnswer}).unwrap();
    } else {
      await dispatch(startSession(await verifyLink({challengeAnswer}).unwrap()));
    }
  });

  const [cancelChange, isCancelling] = useAsyncAction(async () => {
    await cancelEmailChange().unwrap();
    navigation.goBack();
  });

  return (
    <Formik
      initialValues={{verificationCode: ''}}
      validationSchema={codeFormSchema}
      validateOnBlur={false}
      onSubmit={submitCode}>
      {({isSubmitting, submitForm}) => (
        <Screen
          title="Verify email"
          offlineMessage="Connect to continue"
          footer={<Button label="Verify" isBusy={isSubmitting} onPress={submitForm} />}>
          <ScrollContent>
            <FormError />
            <Card>
              <Text color="textSecondary">
                On this phone, use the link or code we sent to
                <EmailText email={email} />
              </Text>
              <FormCodeField submitsWhenComplete hint="A code works for 15 minutes." />
              <SendCodeButton
                wasJustSent={wasJustSent}
                onSend={() => sendVerificationMail().unwrap()}
              />
            </Card>
            {user.pendingEmail ? (
              <TextButton
                label="Cancel this change"
                color="danger"
                isBusy={isCancelling}
                onPress={cancelChange}
              />
            ) : (
              <TextButton
                label="Use a different address"
                color="textSecondary"
                onPress={() => navigation.replace('ChangeEmail')}
              />
            )}
          </ScrollContent>
        </Screen>
      )}
    </Formik>
  );
}
