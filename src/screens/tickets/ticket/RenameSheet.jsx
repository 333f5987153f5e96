import {object} from 'yup';

import FormTextField from '../../../components/form/FormTextField';
import {useRenameTicketHolderMutation} from '../../../services/api';
import {HOLDER_NAME_SCHEMA} from '../holderSchemas';
import HolderSheet from './HolderSheet';

const RENAME_SCHEMA = object({name: HOLDER_NAME_SCHEMA});

export default function RenameSheet({ticket, ...sheetProps}) {
  const [renameTicketHolder] = useRenameTicketHolderMutation();

  return (
    <HolderSheet
      title="Change name"
      message="Staff see this name at the door. The ticket’s code stays the same."
      submitLabel="Save name"
      initialValues={{name: ticket.holderName}}
      validationSchema={RENAME_SCHEMA}
      onSubmit={holderName => renameTicketHolder({ticketId: ticket.id, holderName}).unwrap()}
      {...sheetProps}>
      <FormTextField name="name" label="Name on ticket" autoCapitalize="words" submitsForm />
    </HolderSheet>
  );
}
