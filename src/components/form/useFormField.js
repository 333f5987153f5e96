import {useField, useFormikContext} from 'formik';

/** Returns the value of the Formik field `name`, its error once touched, and its change handler. */
export function useFormField(name) {
  const [{value}, {error, touched}, {setValue, setTouched}] = useField(name);
  const {submitCount, validateOnBlur} = useFormikContext();
  // Validation replaces the server's field errors, so after a submission only an edit causes it.
  const validatesOnBlur = validateOnBlur && submitCount === 0;
  // The error of an array field is a sparse array with one message for each invalid element.
  const errorMessage = Array.isArray(error) ? error.find(Boolean) : error;

  return {
    value,
    error: touched ? errorMessage : undefined,
    onChange: nextValue => setValue(nextValue),
    onBlur: () => setTouched(true, validatesOnBlur),
  };
}
