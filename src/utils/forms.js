import {getIn} from 'formik';
import {string} from 'yup';

import {getErrorMessage} from './errors';
import {countCodePoints, formatNumber} from './text';

/** A trimmed string of at most `maxLength` code points, which is how the server counts. */
export function createTextSchema(maxLength) {
  return string()
    .trim()
    .test(
      'max-code-points',
      `Use at most ${formatNumber(maxLength)} characters.`,
      text => countCodePoints(text ?? '') <= maxLength,
    );
}

/** Returns Formik's `onSubmit`. A rejection of `submitValues` shows at its fields or in FormError. */
export function createSubmitHandler(submitValues) {
  return async (values, formik) => {
    formik.setStatus(undefined);
    try {
      await submitValues(values, formik);
    } catch (error) {
      const fieldErrors = Object.entries(error.fieldErrors ?? {});
      if (fieldErrors.length === 0) {
        formik.setStatus({errorMessage: getErrorMessage(error)});
      }
      for (const [name, message] of fieldErrors) {
        if (getIn(values, name) === undefined) {
          formik.setStatus({errorMessage: message});
        } else {
          formik.setFieldError(name, message);
        }
      }
    }
  };
}
