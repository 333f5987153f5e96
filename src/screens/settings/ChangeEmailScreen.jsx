import FormEmailField from '../../components/form/FormEmailField';
import FormScreen from '../../components/form/FormScreen';
import Card from '../../components/layout/Card';
import Text from '../../components/text/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRequestEmailChangeMutation} from '../../services/api';
import {emailSchema} from '../../utils/accountSchemas';
import IdentityFields from './IdentityFields';
import {buildIdentityProof, getProofSchema, getProofValues} from './identityProof';

export default function ChangeEmailScreen({navigation}) {
  const user = useCurrentUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();

  async function submitEmail(values) {
    const emailChange = {email: values.email, ...buildIdentityProof(values)};
    await requestEmailChange({emailChange}).unwrap();
    navigation.replace('VerifyEmail', {wasJustSent: true});
  }

  return (
    <FormScreen
      title="Change email"
      submitLabel="Send verification"
      initialValues={{email: '', ...getProofValues(user)}}
      validationSchema={getProofSchema(user).shape({email: emailSchema})}
      onSubmit={submitEmail}>
      <Card>
        <Text color="textSecondary">
          You keep signing in with <Text variant="label">{user.email}</Text> until you verify the
          new address.
        </Text>
        <FormEmailField label="New email" submitsForm={user.isIdentityConfirmed} />
      </Card>
      <IdentityFields />
    </FormScreen>
  );
}
