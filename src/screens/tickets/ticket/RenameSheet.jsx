import {object} from 'yup';

import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import {useRenameTicketHolderMutation} from '../../../services/api';
import {holderNameSchema} from '../holderSchemas';

const renameSchema = object({name: holderNameSchema});

export default function RenameSheet({ticket, ...sheetProps}) {
  const [renameTicketHolder] = useRenameTicketHolderMutation();

  return (
    <FormSheet
      title="Change name"
      message="Staff see this name at the door. The ticket’s code stays the same."
      confirmLabel="Save name"
      initialValues={{name: ticket.holderName}}
      validationSchema={renameSchema}
      onSubmit={holderName => renameTicketHolder({ticketId: ticket.id, holderName}).unwrap()}
      {...sheetProps}>
      <FormTextField name="name" label="Name on ticket" autoCapitalize="words" submitsForm />
    </FormSheet>
  );
}
