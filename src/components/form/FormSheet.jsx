import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';

import {createSubmitHandler} from '../../utils/forms';
import ConfirmSheet from '../sheets/ConfirmSheet';
import FormError from './FormError';

/**
 * A ConfirmSheet that is one form. `onSuccess` receives the result of `onSubmit(values)` once the
 * sheet has left the screen, so it can navigate. `confirmLabel` can be a function of the values.
 * The values outlive a closing of the sheet, until they are submitted.
 */
export default function FormSheet({
  initialValues,
  validationSchema,
  confirmLabel,
  onSubmit,
  onSuccess,
  onClose,
  children,
  ...sheetProps
}) {
  const [submission, setSubmission] = useState(null);

  async function submitValues(values) {
    setSubmission({result: await onSubmit(values)});
    onClose();
  }

  const formik = useFormik({
    enableReinitialize: true,
    initialValues,
    validationSchema,
    onSubmit: createSubmitHandler(submitValues),
  });

  function handleDismiss() {
    if (submission) {
      setSubmission(null);
      formik.resetForm();
      onSuccess?.(submission.result);
    }
  }

  return (
    <FormikProvider value={formik}>
      <ConfirmSheet
        confirmLabel={
          typeof confirmLabel === 'function' ? confirmLabel(formik.values) : confirmLabel
        }
        isBusy={formik.isSubmitting}
        onConfirm={formik.handleSubmit}
        onClose={onClose}
        onDismiss={handleDismiss}
        {...sheetProps}>
        {children}
        <FormError />
      </ConfirmSheet>
    </FormikProvider>
  );
}
