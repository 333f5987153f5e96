import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';

import Button from '../../../components/buttons/Button';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import SwitchRow from '../../../components/inputs/SwitchRow';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import Text from '../../../components/text/Text';
import {useGetConversationQuery} from '../../../services/api';
import ConversationAvatar from '../ConversationAvatar';
import LeaveSheet from '../LeaveSheet';
import {useMuteAction} from '../useMuteAction';
import GroupMembers from './GroupMembers';
import RenameGroupSheet from './RenameGroupSheet';

export default function GroupDetailsScreen({route}) {
  const {conversationId} = route.params;
  const groupQuery = useGetConversationQuery({conversationId});
  const [setMuted, isSavingMute] = useMuteAction(conversationId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title="Group details">
      <QueryBoundary query={groupQuery} skeleton={<ProfileSkeleton />}>
        {group => (
          <ScrollContent onRefresh={groupQuery.refetch}>
            <Card style={styles.summary}>
              <ConversationAvatar conversation={group} size={72} />
              <Text role="heading" variant="title" style={styles.name}>
                {group.name}
              </Text>
              <Button
                label="Rename"
                icon={PencilIcon}
                variant="secondary"
                size="compact"
                onPress={() => setOpenSheet('rename')}
              />
            </Card>
            <RowGroup>
              <SwitchRow
                icon={BellSlashIcon}
                title="Mute"
                subtitle="No alerts or emails"
                value={group.isMuted}
                disabled={isSavingMute}
                onChange={setMuted}
              />
            </RowGroup>
            <GroupMembers group={group} />
            <RowGroup>
              <ListRow
                icon={ArrowRightStartOnRectangleIcon}
                tone="danger"
                title="Leave group"
                onPress={() => setOpenSheet('leave')}
              />
            </RowGroup>
            <RenameGroupSheet
              group={group}
              isVisible={openSheet === 'rename'}
              onClose={closeSheet}
            />
            <LeaveSheet
              conversation={group}
              isVisible={openSheet === 'leave'}
              onClose={closeSheet}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center'},
  name: {textAlign: 'center'},
});
