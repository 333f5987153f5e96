import {Formik} from 'formik';
import {object, string} from 'yup';

import FormTextField from '../../../components/form/FormTextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {normalizeTicketCode, TICKET_CODE_LENGTH} from '../../../utils/ticketCodes';

const codeEntrySchema = object({
  code: string().test(
    'code-length',
    `A ticket code has ${TICKET_CODE_LENGTH} letters and digits.`,
    (code = '') => normalizeTicketCode(code).length === TICKET_CODE_LENGTH,
  ),
});

export default function CodeEntrySheet({isVisible, onSubmit, onClose}) {
  async function submitValues({code}) {
    onClose();
    onSubmit(code);
  }

  return (
    <Formik
      initialValues={{code: ''}}
      validationSchema={codeEntrySchema}
      validateOnBlur={false}
      onSubmit={submitValues}>
      {({handleSubmit, resetForm}) => (
        <ConfirmSheet
          isVisible={isVisible}
          title="Enter a code"
          confirmLabel="Check in"
          onConfirm={handleSubmit}
          onClose={onClose}
          onDismiss={resetForm}>
          <FormTextField
            name="code"
            label="Ticket code"
            hint="It’s printed below the QR code."
            placeholder="XXXX-XXXX-XXXX"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            submitsForm
          />
        </ConfirmSheet>
      )}
    </Formik>
  );
}
