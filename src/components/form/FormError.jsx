import {useFormikContext} from 'formik';

import Banner from '../feedback/Banner';

/** Shows `formik.status.errorMessage`, the submission error that belongs to no single field. */
export default function FormError() {
  const errorMessage = useFormikContext().status?.errorMessage;

  return errorMessage ? <Banner tone="danger" message={errorMessage} /> : null;
}
