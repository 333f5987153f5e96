import {useFormikContext} from 'formik';

import SendCodeButton from '../../components/buttons/SendCodeButton';
import FormCodeField from '../../components/form/FormCodeField';
import FormTextField from '../../components/form/FormTextField';
import Card from '../../components/layout/Card';
import Section from '../../components/layout/Section';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSendConfirmationCodeMutation} from '../../services/api';
import {formatEmail} from '../../utils/text';

/** Asks for the password or a mailed code, unless the user has just used a sign-in link. */
export default function IdentityFields() {
  const user = useCurrentUser();
  const {values, setFieldValue} = useFormikContext();
  const [sendConfirmationCode] = useSendConfirmationCodeMutation();

  async function sendCode() {
    await sendConfirmationCode().unwrap();
    await setFieldValue('usesCode', true);
  }

  if (user.isIdentityConfirmed) {
    return null;
  }
  return (
    <Section title="Confirm it’s you">
      <Card>
        {values.usesCode ? (
          <FormCodeField hint={`We send it to ${formatEmail(user.email)}.`} submitsForm />
        ) : (
          <FormTextField
            name="currentPassword"
            label="Current password"
            secureTextEntry
            autoComplete="current-password"
            submitsForm
          />
        )}
        <SendCodeButton
          label={values.usesCode ? 'Email me a code' : 'Email me a code instead'}
          onSend={sendCode}
        />
      </Card>
    </Section>
  );
}
