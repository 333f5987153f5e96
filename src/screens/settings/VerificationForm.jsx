import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import SendCodeButton from '../../components/buttons/SendCodeButton';
import TextButton from '../../components/buttons/TextButton';
import FormCodeField from '../../components/form/FormCodeField';
import FormError from '../../components/form/FormError';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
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
import {createSubmitHandler} from '../../utils/forms';

/** Verifies the pending address of `user` if there is one, and otherwise the current address. */
export default function VerificationForm({user, wasJustSent}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [cancelEmailChange] = useCancelEmailChangeMutation();
  const [completeEmailChange] = useCompleteEmailChangeMutation();
  const [sendVerificationMail] = useSendVerificationMailMutation();
  const [verifyLink] = useVerifyLinkMutation();
  const email = user.pendingEmail ?? user.email;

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
                We sent a link and a code to <Text variant="label">{email}</Text>. Open the link on
                this phone, or enter the code.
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
