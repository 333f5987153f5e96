import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';

import ListRow from '../../components/lists/ListRow';
import Text from '../../components/text/Text';
import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatRelativeTime} from '../../utils/dates';

const CATEGORY_ICONS = {
  events: CalendarDaysIcon,
  membership: IdentificationIcon,
  messages: ChatBubbleLeftRightIcon,
  news: MegaphoneIcon,
};

/** @param {{notification: import('../../services/api/generated/schema').InboxNotification}} props */
export default function NotificationRow({notification, onPress}) {
  const {colors} = useTheme();
  const {body, category, createdAt, isRead, title} = notification;
  const timeText = formatRelativeTime(createdAt);

  return (
    <ListRow
      aria-label={[!isRead && 'Unread', title, body, timeText].filter(Boolean).join(', ')}
      icon={CATEGORY_ICONS[category]}
      hasIconCircle
      tone={isRead ? 'neutral' : 'accent'}
      title={title}
      subtitle={body}
      trailing={!isRead && <View style={[styles.unreadDot, {backgroundColor: colors.badge}]} />}
      hasTrailingIndicator
      chevron={false}
      onPress={onPress}>
      <Text variant="chip" color={isRead ? 'textSecondary' : 'text'}>
        {timeText}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  unreadDot: {width: 10, height: 10, borderRadius: radii.pill},
});
