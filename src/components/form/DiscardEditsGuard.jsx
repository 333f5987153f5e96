import {useFormikContext} from 'formik';

import UnsavedEditsGuard from './UnsavedEditsGuard';

/** The UnsavedEditsGuard of the enclosing Formik form. */
export default function DiscardEditsGuard() {
  const {dirty, isSubmitting} = useFormikContext();

  return <UnsavedEditsGuard hasEdits={dirty && !isSubmitting} />;
}
