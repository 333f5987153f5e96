import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';

import IconButton from '../../../components/buttons/IconButton';
import ModerationSheets from '../../../components/moderation/ModerationSheets';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useModeration} from '../../../hooks/useModeration';
import {getConversationTitle} from '../conversationText';
import LeaveSheet from '../LeaveSheet';
import {useMuteAction} from '../useMuteAction';
import {getDetailsLink} from './detailsLink';

/** @param {{conversation: import('../conversationText').Conversation}} props */
export default function ConversationMenu({conversation}) {
  const navigation = useNavigation();
  const [setMuted] = useMuteAction(conversation.id);
  const moderation = useModeration(conversation.peer);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const detailsLink = getDetailsLink(conversation);
  const canLeave = conversation.type !== 'direct';

  const actions = [
    detailsLink && {
      label: detailsLink.label,
      icon: detailsLink.icon,
      onPress: () => navigation.navigate(detailsLink.routeName, detailsLink.params),
    },
    conversation.isMuted
      ? {label: 'Unmute', icon: BellIcon, onPress: () => setMuted(false)}
      : {label: 'Mute', icon: BellSlashIcon, onPress: () => setMuted(true)},
    ...moderation.actions,
    canLeave && {
      label: conversation.type === 'group' ? 'Leave group' : 'Leave room',
      icon: ArrowRightStartOnRectangleIcon,
      isDestructive: true,
      onPress: () => setOpenSheet('leave'),
    },
  ];

  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        label="Conversation options"
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={getConversationTitle(conversation)}
        actions={actions}
        onClose={closeSheet}
      />
      <ModerationSheets {...moderation.sheetProps} />
      {canLeave && (
        <LeaveSheet
          conversation={conversation}
          isVisible={openSheet === 'leave'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
