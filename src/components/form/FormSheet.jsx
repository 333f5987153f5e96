import {Formik} from 'formik';
import {useState} from 'react';

import {createSubmitHandler} from '../../utils/forms';
import ConfirmSheet from '../ConfirmSheet';
import FormError from './FormError';

/**
 * A ConfirmSheet that is one form. `onSuccess` receives the result of `onSubmit(values)` once the
 * sheet has left the screen, so it can navigate. `confirmLabel` can be a function of the values.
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

  function handleDismiss() {
    setSubmission(null);
    if (submission) {
      onSuccess?.(submission.result);
    }
  }

  return (
    <Formik
      enableReinitialize
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={createSubmitHandler(submitValues)}>
      {({handleSubmit, isSubmitting, values}) => (
        <ConfirmSheet
          confirmLabel={typeof confirmLabel === 'function' ? confirmLabel(values) : confirmLabel}
          isBusy={isSubmitting}
          onConfirm={handleSubmit}
          onClose={onClose}
          onDismiss={handleDismiss}
          {...sheetProps}>
          {children}
          <FormError />
        </ConfirmSheet>
      )}
    </Formik>
  );
}
