import {Formik} from 'formik';
import {StyleSheet, View} from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import DiscardEditsGuard from '../../../components/form/DiscardEditsGuard';
import FormError from '../../../components/form/FormError';
import FormTextField from '../../../components/form/FormTextField';
import Screen from '../../../components/Screen';
import {useOpenConversationMutation} from '../../../services/api';
import {spacing} from '../../../theme';
import {createSubmitHandler} from '../../../utils/forms';
import {MAX_INVITEE_COUNT, newGroupSchema} from './groupRules';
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
      {({values, errors, submitCount, isSubmitting, setFieldValue, submitForm}) => (
        <Screen
          title="New group"
          footer={
            <>
              <FormError />
              {submitCount > 0 && errors.members && (
                <Banner tone="danger" message={errors.members} />
              )}
              <Button label="Create group" isBusy={isSubmitting} onPress={submitForm} />
            </>
          }>
          <View style={styles.nameField}>
            <FormTextField name="name" label="Group name" returnKeyType="done" />
          </View>
          <Divider />
          <MemberPicker
            value={values.members}
            maxCount={MAX_INVITEE_COUNT}
            onChange={members => setFieldValue('members', members)}
          />
          <DiscardEditsGuard />
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  nameField: {padding: spacing.lg},
});
