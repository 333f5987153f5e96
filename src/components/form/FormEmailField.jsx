import FormTextField from './FormTextField';

export default function FormEmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
