import {StyleSheet} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import Avatar from '../../components/graphics/Avatar';
import EventCover from '../../components/graphics/EventCover';
import Icon from '../../components/graphics/Icon';
import IconCircle from '../../components/graphics/IconCircle';
import {radii} from '../../theme';

/** @param {{conversation: import('./conversationText').Conversation, size: number}} props */
export default function ConversationAvatar({conversation, size}) {
  if (conversation.type === 'direct') {
    return <Avatar person={conversation.peer} size={size} />;
  }
  if (conversation.type === 'group') {
    return <IconCircle icon={UserGroupIcon} size={size} />;
  }
  return (
    <EventCover
      event={{id: conversation.eventId}}
      style={[styles.room, {width: size, height: size}]}>
      <Icon icon={CalendarDaysIcon} size={22} color="onHeader" />
    </EventCover>
  );
}

const styles = StyleSheet.create({
  room: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.button},
});
