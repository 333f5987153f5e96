import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {fonts} from '../../theme';
import {CODE_LENGTH} from '../../utils/accountSchemas';
import FormTextField from './FormTextField';

// `maxLength` would truncate a pasted code before its spaces are removed.
function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The form's `verificationCode`. One input, so that paste, autofill and screen readers work. */
export default function FormCodeField({submitsWhenComplete = false, ...fieldProps}) {
  const {values, submitForm} = useFormikContext();
  const code = values.verificationCode;

  useEffect(() => {
    if (submitsWhenComplete && code.length === CODE_LENGTH) {
      // `submitForm` sees `code` only after Formik's own effects, which run after this one.
      const timer = setTimeout(submitForm);
      return () => clearTimeout(timer);
    }
  }, [code, submitForm, submitsWhenComplete]);

  return (
    <FormTextField
      name="verificationCode"
      label={`${CODE_LENGTH}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      formatText={extractCode}
      maxFontSizeMultiplier={1.5}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {fontFamily: fonts.bold, fontSize: 24, letterSpacing: 8, textAlign: 'center'},
});
