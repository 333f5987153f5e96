import {Formik} from 'formik';

import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardEditsGuard from '../../components/form/DiscardEditsGuard';
import FormEmailField from '../../components/form/FormEmailField';
import FormError from '../../components/form/FormError';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRequestEmailChangeMutation} from '../../services/api';
import {emailSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import IdentityFields from './IdentityFields';
import {buildIdentityProof, getProofSchema, getProofValues} from './identityProof';

export default function ChangeEmailScreen({navigation}) {
  const user = useCurrentUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();

  const submitEmail = createSubmitHandler(async values => {
    const emailChange = {email: values.email, ...buildIdentityProof(values)};
    await requestEmailChange({emailChange}).unwrap();
    navigation.replace('VerifyEmail', {wasJustSent: true});
  });

  return (
    <Formik
      initialValues={{email: '', ...getProofValues(user)}}
      validationSchema={getProofSchema(user).shape({email: emailSchema})}
      onSubmit={submitEmail}>
      {({isSubmitting, submitForm}) => (
        <Screen
          title="Change email"
          offlineMessage="Connect to save changes"
          footer={<Button label="Send verification" isBusy={isSubmitting} onPress={submitForm} />}>
          <ScrollContent>
            <FormError />
            <Card>
              <Text color="textSecondary">
                You keep signing in with <Text variant="label">{user.email}</Text> until you verify
                the new address.
              </Text>
              <FormEmailField label="New email" submitsForm={user.isIdentityConfirmed} />
            </Card>
            <IdentityFields />
          </ScrollContent>
          <DiscardEditsGuard />
        </Screen>
      )}
    </Formik>
  );
}
