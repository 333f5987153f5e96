import FormEmailField from '../../components/form/FormEmailField';
import FormScreen from '../../components/form/FormScreen';
import Card from '../../components/layout/Card';
import EmailText from '../../components/text/EmailText';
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
          Until you verify the new address, you keep signing in with
          <EmailText email={user.email} />
        </Text>
        <FormEmailField label="New email" submitsForm={user.isIdentityConfirmed} />
      </Card>
      <IdentityFields />
    </FormScreen>
  );
}
