import {Formik} from 'formik';

import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import FormError from '../../../components/form/FormError';
import Text from '../../../components/Text';
import {createSubmitHandler} from '../../../utils/forms';

/** A form about a ticket's holder. Typed text survives closing the sheet, until it is submitted. */
export default function HolderSheet({
  message,
  submitLabel,
  initialValues,
  validationSchema,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}) {
  async function submitValues(values, {resetForm}) {
    await onSubmit(values);
    onClose();
    resetForm();
  }

  return (
    <Formik
      enableReinitialize
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={createSubmitHandler(submitValues)}>
      {({isSubmitting, submitForm}) => (
        <BottomSheet onClose={onClose} {...sheetProps}>
          <Text color="textSecondary">{message}</Text>
          {children}
          <FormError />
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        </BottomSheet>
      )}
    </Formik>
  );
}
