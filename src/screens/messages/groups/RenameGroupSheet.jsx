import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import {useRenameGroupMutation} from '../../../services/api';
import {groupNameSchema} from './groupRules';

export default function RenameGroupSheet({group, ...sheetProps}) {
  const [renameGroup] = useRenameGroupMutation();

  return (
    <FormSheet
      title="Rename group"
      confirmLabel="Save"
      initialValues={{name: group.name}}
      validationSchema={groupNameSchema}
      onSubmit={groupNameRequest =>
        renameGroup({conversationId: group.id, groupNameRequest}).unwrap()
      }
      {...sheetProps}>
      <FormTextField name="name" label="Group name" autoFocus submitsForm />
    </FormSheet>
  );
}
