import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import IconButton from '../../../components/buttons/IconButton';
import Chip from '../../../components/chips/Chip';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import PersonRow from '../../../components/lists/PersonRow';
import RowGroup from '../../../components/lists/RowGroup';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useRemoveConversationMemberMutation} from '../../../services/api';
import {MAX_GROUP_SIZE} from './groupRules';

/** @param {{group: import('../../../services/api/generated/schema').ConversationDetail}} props */
export default function GroupMembers({group}) {
  const navigation = useNavigation();
  const currentUserId = useCurrentUser().id;
  const isCurrentUser = member => member.id === currentUserId;
  const [removal, setRemoval] = useState({isVisible: false, member: null});
  const closeSheet = () => setRemoval(current => ({...current, isVisible: false}));

  const [removeConversationMember] = useRemoveConversationMemberMutation();
  const [removeMember, isRemoving] = useAsyncAction(async () => {
    await removeConversationMember({conversationId: group.id, userId: removal.member.id}).unwrap();
    closeSheet();
  });

  function renderMember(member) {
    const adminChip = member.id === group.ownerId && <Chip label="Admin" />;
    if (isCurrentUser(member)) {
      return <PersonRow key={member.id} person={member} title="You" trailing={adminChip} />;
    }
    return (
      <PersonRow
        key={member.id}
        person={member}
        trailing={adminChip}
        onPress={() => navigation.navigate('Profile', {userId: member.id})}
        accessory={
          group.ownerId === currentUserId && (
            <IconButton
              variant="plain"
              icon={UserMinusIcon}
              label={`Remove ${member.name}`}
              onPress={() => setRemoval({isVisible: true, member})}
            />
          )
        }
      />
    );
  }

  return (
    <Section title="Members" count={group.memberCount}>
      <RowGroup>
        {group.memberCount < MAX_GROUP_SIZE && (
          <ListRow
            icon={UserPlusIcon}
            hasIconCircle
            title="Add members"
            onPress={() =>
              navigation.navigate('AddGroupMembers', {
                conversationId: group.id,
                memberIds: group.memberIds,
              })
            }
          />
        )}
        {group.members.filter(isCurrentUser).map(renderMember)}
        {group.members.filter(member => !isCurrentUser(member)).map(renderMember)}
      </RowGroup>
      <ConfirmSheet
        isVisible={removal.isVisible}
        title={`Remove ${removal.member?.name}?`}
        message="They’ll no longer see this group or its messages."
        confirmLabel="Remove from group"
        isDestructive
        isBusy={isRemoving}
        onConfirm={removeMember}
        onClose={closeSheet}
      />
    </Section>
  );
}
