import {useState} from 'react';

import Button from '../../../components/Button';
import ListSkeleton from '../../../components/ListSkeleton';
import QueryBoundary from '../../../components/QueryBoundary';
import Screen from '../../../components/Screen';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAddGroupMembersMutation, useGetConversationQuery} from '../../../services/api';
import {MAX_GROUP_SIZE} from './groupRules';
import MemberPicker from './MemberPicker';

export default function AddGroupMembersScreen({navigation, route}) {
  const {conversationId} = route.params;
  const groupQuery = useGetConversationQuery({conversationId});
  const [contacts, setContacts] = useState([]);

  const [addGroupMembers] = useAddGroupMembersMutation();
  const [addContacts, isAdding] = useAsyncAction(async () => {
    const groupMembersRequest = {memberIds: contacts.map(contact => contact.id)};
    await addGroupMembers({conversationId, groupMembersRequest}).unwrap();
    navigation.goBack();
  });

  return (
    <Screen
      title="Add members"
      footer={
        <Button
          label="Add to group"
          disabled={contacts.length === 0}
          isBusy={isAdding}
          onPress={addContacts}
        />
      }>
      <QueryBoundary query={groupQuery} skeleton={<ListSkeleton />}>
        {group => (
          <MemberPicker
            value={contacts}
            maxCount={MAX_GROUP_SIZE - group.memberCount}
            existingIds={group.memberIds}
            onChange={setContacts}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
