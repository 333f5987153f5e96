import {showToast} from '../../components/feedback/toast';
import FormNewPasswordField from '../../components/form/FormNewPasswordField';
import FormScreen from '../../components/form/FormScreen';
import Card from '../../components/layout/Card';
import EmailText from '../../components/text/EmailText';
import Text from '../../components/text/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useChangePasswordMutation} from '../../services/api';
import {newPasswordSchema} from '../../utils/accountSchemas';
import IdentityFields from './IdentityFields';
import {buildIdentityProof, getProofSchema, getProofValues} from './identityProof';

export default function ChangePasswordScreen({navigation}) {
  const user = useCurrentUser();
  const [changePassword] = useChangePasswordMutation();

  async function submitPassword(values) {
    const passwordChange = {newPassword: values.newPassword, ...buildIdentityProof(values)};
    await changePassword({passwordChange}).unwrap();
    showToast({message: 'Password saved'});
    navigation.goBack();
  }

  return (
    <FormScreen
      title={user.hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Save password"
      initialValues={{newPassword: '', ...getProofValues(user)}}
      validationSchema={getProofSchema(user).shape({newPassword: newPasswordSchema})}
      onSubmit={submitPassword}>
      <Card>
        <Text color="textSecondary">
          Choose a password for
          <EmailText email={user.email} />
        </Text>
        <FormNewPasswordField
          name="newPassword"
          label="New password"
          submitsForm={user.isIdentityConfirmed}
        />
        <Text variant="caption" color="textSecondary">
          Saving it signs you out on your other devices.
        </Text>
      </Card>
      <IdentityFields />
    </FormScreen>
  );
}
