import {useFormikContext} from 'formik';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormError from '../../components/form/FormError';

/** The form is long, so the footer reports an invalid field that may be scrolled out of view. */
export default function ProfileFormFooter({submitLabel}) {
  const {isSubmitting, isValid, submitCount, submitForm} = useFormikContext();

  return (
    <>
      {submitCount > 0 && !isValid && <Banner tone="danger" message="Some details need a fix." />}
      <FormError />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
