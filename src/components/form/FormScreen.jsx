import {Formik} from 'formik';

import {createSubmitHandler} from '../../utils/forms';
import Button from '../buttons/Button';
import Banner from '../feedback/Banner';
import Screen from '../layout/Screen';
import ScrollContent from '../layout/ScrollContent';
import DiscardEditsGuard from './DiscardEditsGuard';
import FormError from './FormError';

/** A Screen that is one form. `onSubmit(values)` rejects with an ApiError, or leaves the screen. */
export default function FormScreen({
  initialValues,
  validationSchema,
  submitLabel,
  onSubmit,
  children,
  ...screenProps
}) {
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={createSubmitHandler(onSubmit)}>
      {({handleSubmit, isSubmitting, isValid, submitCount}) => (
        <Screen
          offlineMessage="Connect to save changes"
          footer={
            <>
              <FormError />
              {submitCount > 0 && !isValid && (
                <Banner tone="danger" message="Some details need a fix." />
              )}
              <Button label={submitLabel} isBusy={isSubmitting} onPress={() => handleSubmit()} />
            </>
          }
          {...screenProps}>
          <ScrollContent>{children}</ScrollContent>
          <DiscardEditsGuard />
        </Screen>
      )}
    </Formik>
  );
}
