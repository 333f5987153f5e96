import {useState} from 'react';

import Button from '../../../components/buttons/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAddGroupMembersMutation} from '../../../services/api';
import {MAX_GROUP_SIZE} from './groupRules';
import MemberPicker from './MemberPicker';

export default function AddGroupMembersScreen({navigation, route}) {
  const {conversationId, memberIds} = route.params;
  const [contacts, setContacts] = useState([]);

  const [addGroupMembers] = useAddGroupMembersMutation();
  const [addContacts, isAdding] = useAsyncAction(async () => {
    const groupMembersRequest = {memberIds: contacts.map(contact => contact.id)};
    await addGroupMembers({conversationId, groupMembersRequest}).unwrap();
    navigation.goBack();
  });

  return (
    <MemberPicker
      title="Add members"
      value={contacts}
      maxCount={MAX_GROUP_SIZE - memberIds.length}
      existingIds={memberIds}
      onChange={setContacts}
      footer={
        <Button
          label="Add to group"
          disabled={contacts.length === 0}
          isBusy={isAdding}
          onPress={addContacts}
        />
      }
    />
  );
}
