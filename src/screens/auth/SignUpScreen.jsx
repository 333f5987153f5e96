import {Formik} from 'formik';
import {useDispatch} from 'react-redux';
import {object} from 'yup';

import Button from '../../components/buttons/Button';
import Banner from '../../components/feedback/Banner';
import FormEmailField from '../../components/form/FormEmailField';
import FormError from '../../components/form/FormError';
import FormNewPasswordField from '../../components/form/FormNewPasswordField';
import FormTermsCheckbox from '../../components/form/FormTermsCheckbox';
import {useGetOrganizationQuery, useSignUpMutation} from '../../services/api';
import {startSession} from '../../store/sessionThunks';
import {emailSchema, newPasswordSchema, termsSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import AuthLayout from './AuthLayout';
import EmailLinkButton from './EmailLinkButton';

const signUpSchema = object({
  email: emailSchema,
  password: newPasswordSchema,
  acceptsTerms: termsSchema,
});

export default function SignUpScreen({route}) {
  const dispatch = useDispatch();
  const {data: organization} = useGetOrganizationQuery();
  const [signUp, {error}] = useSignUpMutation();

  const submitAccount = createSubmitHandler(async signUpRequest => {
    await dispatch(startSession(await signUp({signUpRequest}).unwrap()));
  });

  return (
    <Formik
      initialValues={{email: route.params.email, password: '', acceptsTerms: false}}
      validationSchema={signUpSchema}
      onSubmit={submitAccount}>
      {({isSubmitting, submitForm}) => (
        <AuthLayout
          title="Create an account"
          subtitle="For members and event guests alike."
          hasBackButton>
          <FormEmailField textContentType="username" nextName="password" />
          {error?.code === 'email_taken' && (
            <>
              <Banner message="Staff may have set it up for you. A link signs you in without a password." />
              <EmailLinkButton />
            </>
          )}
          <FormNewPasswordField name="password" label="Password" />
          <FormTermsCheckbox organization={organization} />
          <FormError />
          <Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
        </AuthLayout>
      )}
    </Formik>
  );
}
