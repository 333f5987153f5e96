import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';

import Touchable from '../../components/buttons/Touchable';
import CountBadge from '../../components/chips/CountBadge';
import Icon from '../../components/graphics/Icon';
import Text from '../../components/text/Text';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {fonts, spacing} from '../../theme';
import {formatShortTimestamp} from '../../utils/dates';
import ConversationAvatar from './ConversationAvatar';
import {getConversationTitle} from './conversationText';
import {useConversationPreview} from './useConversationPreview';

/** @param {{conversation: import('./conversationText').Conversation}} props */
function ConversationRow({conversation, currentUserId, onPress}) {
  const {isMuted, unreadCount} = conversation;
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 2 : 1;
  const title = getConversationTitle(conversation);
  const preview = useConversationPreview(conversation, currentUserId);
  const timestamp = formatShortTimestamp(conversation.lastMessageAt);
  const unreadLabel = unreadCount > 0 && `${unreadCount} unread`;
  const timestampText = (
    <Text variant="caption" color="textSecondary">
      {timestamp}
    </Text>
  );
  const indicators = (
    <>
      {isMuted && <Icon icon={BellSlashIcon} size={16} color="textSecondary" />}
      <CountBadge count={unreadCount} tone={isMuted ? 'neutral' : 'primary'} />
    </>
  );

  return (
    <Touchable
      aria-label={[title, unreadLabel, isMuted && 'muted', preview.text, timestamp]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(conversation.id)}
      style={styles.row}>
      {!isTextLarge && <ConversationAvatar conversation={conversation} size={50} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={lineCount} style={styles.text}>
            {title}
          </Text>
          {!isTextLarge && timestampText}
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={preview.color}
            numberOfLines={lineCount}
            style={[styles.text, preview.isDeleted && styles.deleted]}>
            {preview.text}
          </Text>
          {!isTextLarge && indicators}
        </View>
        {isTextLarge && (
          <View style={styles.line}>
            {timestampText}
            {indicators}
          </View>
        )}
      </View>
    </Touchable>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1},
  line: {minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
  deleted: {fontFamily: fonts.italic},
});
