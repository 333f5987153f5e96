import {Formik} from 'formik';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import SendCodeButton from '../../components/buttons/SendCodeButton';
import FormCodeField from '../../components/form/FormCodeField';
import FormError from '../../components/form/FormError';
import EmailText from '../../components/text/EmailText';
import {useRequestLinkMutation, useVerifyLinkMutation} from '../../services/api';
import {startSession} from '../../store/sessionThunks';
import {codeFormSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import AuthLayout from './AuthLayout';
import {openPasswordForm} from './openPasswordForm';

export default function CodeEntryScreen({route}) {
  const {email, resetsPassword} = route.params;
  const dispatch = useDispatch();
  const [requestLink] = useRequestLinkMutation();
  const [verifyLink] = useVerifyLinkMutation();

  const submitCode = createSubmitHandler(async ({verificationCode}) => {
    const session = await verifyLink({challengeAnswer: {email, verificationCode}}).unwrap();
    await dispatch(startSession(session));
    if (resetsPassword) {
      dispatch(openPasswordForm());
    }
  });

  const subtitle = (
    <>
      To {resetsPassword ? 'choose a new password' : 'sign in'}, use the link or code we sent to
      <EmailText email={email} />
    </>
  );

  return (
    <Formik
      initialValues={{verificationCode: ''}}
      validationSchema={codeFormSchema}
      validateOnBlur={false}
      onSubmit={submitCode}>
      {({isSubmitting, submitForm}) => (
        <AuthLayout title="Check your email" subtitle={subtitle} hasBackButton>
          <FormCodeField submitsWhenComplete hint="Not there yet? Check your spam folder." />
          <FormError />
          <Button label="Continue" isBusy={isSubmitting} onPress={submitForm} />
          <SendCodeButton
            wasJustSent
            onSend={() => requestLink({linkRequest: {email, resetsPassword}}).unwrap()}
          />
        </AuthLayout>
      )}
    </Formik>
  );
}
