import {Formik} from 'formik';

import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardEditsGuard from '../../components/form/DiscardEditsGuard';
import FormError from '../../components/form/FormError';
import FormNewPasswordField from '../../components/form/FormNewPasswordField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import {showToast} from '../../components/toast';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useChangePasswordMutation} from '../../services/api';
import {newPasswordSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';
import IdentityFields from './IdentityFields';
import {buildIdentityProof, getProofSchema, getProofValues} from './identityProof';

export default function ChangePasswordScreen({navigation}) {
  const user = useCurrentUser();
  const [changePassword] = useChangePasswordMutation();

  const submitPassword = createSubmitHandler(async values => {
    const passwordChange = {newPassword: values.newPassword, ...buildIdentityProof(values)};
    await changePassword({passwordChange}).unwrap();
    showToast({message: 'Password saved'});
    navigation.goBack();
  });

  return (
    <Formik
      initialValues={{newPassword: '', ...getProofValues(user)}}
      validationSchema={getProofSchema(user).shape({newPassword: newPasswordSchema})}
      onSubmit={submitPassword}>
      {({isSubmitting, submitForm}) => (
        <Screen
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          offlineMessage="Connect to save changes"
          footer={<Button label="Save password" isBusy={isSubmitting} onPress={submitForm} />}>
          <ScrollContent>
            <FormError />
            <Card>
              <Text color="textSecondary">
                Choose a password for <Text variant="label">{user.email}</Text>. Saving it signs you
                out on your other devices.
              </Text>
              <FormNewPasswordField
                name="newPassword"
                label="New password"
                submitsForm={user.isIdentityConfirmed}
              />
            </Card>
            <IdentityFields />
          </ScrollContent>
          <DiscardEditsGuard />
        </Screen>
      )}
    </Formik>
  );
}
