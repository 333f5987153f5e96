import {Formik} from 'formik';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import DiscardEditsGuard from '../../../components/form/DiscardEditsGuard';
import FormError from '../../../components/form/FormError';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import {useOpenConversationMutation} from '../../../services/api';
import {createSubmitHandler} from '../../../utils/forms';
import {MAX_INVITEE_COUNT, MIN_INVITEE_COUNT, newGroupSchema} from './groupRules';
import MemberPicker from './MemberPicker';

export default function NewGroupScreen({navigation}) {
  const [openConversation] = useOpenConversationMutation();

  async function createGroup({name, members}) {
    const memberIds = members.map(member => member.id);
    const conversationRequest = {type: 'group', name, memberIds};
    const group = await openConversation({conversationRequest}).unwrap();
    navigation.popToTop();
    navigation.navigate('Conversation', {conversationId: group.id});
  }

  return (
    <Formik
      initialValues={{name: '', members: []}}
      validationSchema={newGroupSchema}
      onSubmit={createSubmitHandler(createGroup)}>
      {({values, errors, submitCount, isSubmitting, isValid, setFieldValue, submitForm}) => (
        <MemberPicker
          title="New group"
          value={values.members}
          minCount={MIN_INVITEE_COUNT}
          maxCount={MAX_INVITEE_COUNT}
          onChange={members => setFieldValue('members', members)}
          footer={
            <>
              <FormError />
              {submitCount > 0 && !isValid && (
                <Banner tone="danger" message={errors.members ?? 'Check the group name.'} />
              )}
              <Button label="Create group" isBusy={isSubmitting} onPress={submitForm} />
              <DiscardEditsGuard />
            </>
          }>
          <Card>
            <FormTextField name="name" label="Group name" returnKeyType="done" />
          </Card>
        </MemberPicker>
      )}
    </Formik>
  );
}
