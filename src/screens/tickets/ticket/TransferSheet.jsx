import {object} from 'yup';

import {showToast} from '../../../components/feedback/toast';
import FormEmailField from '../../../components/form/FormEmailField';
import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import {useTransferTicketMutation} from '../../../services/api';
import {holderEmailSchema, holderNameSchema} from '../holderSchemas';

const transferSchema = object({
  name: holderNameSchema,
  email: holderEmailSchema.required('Enter their email address.'),
});

export default function TransferSheet({ticket, ...sheetProps}) {
  const [transferTicket] = useTransferTicketMutation();

  async function submitTransfer(ticketTransfer) {
    await transferTicket({ticketId: ticket.id, ticketTransfer}).unwrap();
    showToast({message: `Ticket sent to ${ticketTransfer.name}`});
  }

  return (
    <FormSheet
      title="Transfer ticket"
      message="They get a new code by email, and this one stops working. You can’t undo this."
      confirmLabel="Send ticket"
      initialValues={{name: '', email: ''}}
      validationSchema={transferSchema}
      onSubmit={submitTransfer}
      {...sheetProps}>
      <FormTextField name="name" nextName="email" label="Their name" autoCapitalize="words" />
      <FormEmailField label="Their email" autoComplete="off" submitsForm />
    </FormSheet>
  );
}
