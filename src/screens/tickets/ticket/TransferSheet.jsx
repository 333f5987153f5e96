import {object} from 'yup';

import FormEmailField from '../../../components/form/FormEmailField';
import FormTextField from '../../../components/form/FormTextField';
import {showToast} from '../../../components/toast';
import {useTransferTicketMutation} from '../../../services/api';
import {HOLDER_EMAIL_SCHEMA, HOLDER_NAME_SCHEMA} from '../holderSchemas';
import HolderSheet from './HolderSheet';

const TRANSFER_SCHEMA = object({
  name: HOLDER_NAME_SCHEMA,
  email: HOLDER_EMAIL_SCHEMA.required('Enter their email address.'),
});

export default function TransferSheet({ticket, ...sheetProps}) {
  const [transferTicket] = useTransferTicketMutation();

  async function submitTransfer(ticketTransfer) {
    await transferTicket({ticketId: ticket.id, ticketTransfer}).unwrap();
    showToast({message: `Ticket sent to ${ticketTransfer.name}`});
  }

  return (
    <HolderSheet
      title="Transfer ticket"
      message="They get a new code by email, and this one stops working. You can’t undo this."
      submitLabel="Send ticket"
      initialValues={{name: '', email: ''}}
      validationSchema={TRANSFER_SCHEMA}
      onSubmit={submitTransfer}
      {...sheetProps}>
      <FormTextField name="name" nextName="email" label="Their name" autoCapitalize="words" />
      <FormEmailField label="Their email" autoComplete="off" submitsForm />
    </HolderSheet>
  );
}
