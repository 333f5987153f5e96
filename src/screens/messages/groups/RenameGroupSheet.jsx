import {Formik} from 'formik';

import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import FormError from '../../../components/form/FormError';
import FormTextField from '../../../components/form/FormTextField';
import {useRenameGroupMutation} from '../../../services/api';
import {createSubmitHandler} from '../../../utils/forms';
import {groupNameSchema} from './groupRules';

export default function RenameGroupSheet({group, isVisible, onClose}) {
  const [renameGroup] = useRenameGroupMutation();

  async function saveName(groupNameRequest) {
    await renameGroup({conversationId: group.id, groupNameRequest}).unwrap();
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title="Rename group" onClose={onClose}>
      <Formik
        initialValues={{name: group.name}}
        validationSchema={groupNameSchema}
        onSubmit={createSubmitHandler(saveName)}>
        {({isSubmitting, submitForm}) => (
          <>
            <FormTextField name="name" label="Group name" autoFocus submitsForm />
            <FormError />
            <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
          </>
        )}
      </Formik>
    </BottomSheet>
  );
}
