import {MIN_PASSWORD_LENGTH} from '../../utils/accountSchemas';
import FormTextField from './FormTextField';

export default function FormNewPasswordField(fieldProps) {
  return (
    <FormTextField
      secureTextEntry
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      {...fieldProps}
    />
  );
}
