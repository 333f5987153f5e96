import {Formik} from 'formik';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {object, string} from 'yup';

import Button from '../../components/buttons/Button';
import TextButton from '../../components/buttons/TextButton';
import Touchable from '../../components/buttons/Touchable';
import FormEmailField from '../../components/form/FormEmailField';
import FormError from '../../components/form/FormError';
import FormTextField from '../../components/form/FormTextField';
import Text from '../../components/text/Text';
import {useSignInMutation} from '../../services/api';
import {startSession} from '../../store/sessionThunks';
import {sizes, spacing} from '../../theme';
import {emailSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import AuthLayout from './AuthLayout';
import EmailLinkButton from './EmailLinkButton';
import {useLinkRequest} from './useLinkRequest';

const signInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export default function SignInScreen({navigation}) {
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();

  const submitCredentials = createSubmitHandler(async signInRequest => {
    await dispatch(startSession(await signIn({signInRequest}).unwrap()));
  });

  return (
    <Formik
      initialValues={{email: '', password: ''}}
      validationSchema={signInSchema}
      onSubmit={submitCredentials}>
      {({isSubmitting, submitForm, values}) => (
        <AuthLayout title="Welcome back" subtitle="Your events, card and contacts are waiting.">
          <FormEmailField textContentType="username" nextName="password" />
          <FormTextField
            name="password"
            label="Password"
            secureTextEntry
            autoComplete="current-password"
            submitsForm
          />
          <ForgotPasswordButton />
          <FormError />
          <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <EmailLinkButton />
          <Touchable
            style={styles.signUpButton}
            onPress={() => navigation.navigate('SignUp', {email: values.email})}>
            <Text color="textSecondary">
              New here? <Text variant="label">Create an account</Text>
            </Text>
          </Touchable>
        </AuthLayout>
      )}
    </Formik>
  );
}

function ForgotPasswordButton() {
  const [sendLink, isSending] = useLinkRequest({resetsPassword: true});

  return (
    <TextButton
      label="Forgot password?"
      size="compact"
      isBusy={isSending}
      style={styles.forgotPasswordButton}
      onPress={sendLink}
    />
  );
}

const styles = StyleSheet.create({
  forgotPasswordButton: {alignSelf: 'flex-end', marginVertical: -spacing.sm},
  signUpButton: {minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
