import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Chip from '../../../components/chips/Chip';
import Avatar from '../../../components/graphics/Avatar';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {sizes, spacing} from '../../../theme';
import MessageBubble from './MessageBubble';
import {formatMessageTime} from './messageRows';
import MessageStatus from './MessageStatus';
import UnreadMarker from './UnreadMarker';

const AVATAR_SIZE = 32;

function MessageRow({
  message,
  hasSeparator,
  isFirstUnread,
  isOwn,
  isFirstOfSender,
  status,
  readAt,
  showsSender,
  onOpenMenu,
}) {
  const navigation = useNavigation();
  const hasAvatarColumn = showsSender && !isOwn;

  return (
    <View style={isFirstOfSender ? styles.firstRow : styles.followingRow}>
      {hasSeparator && (
        <FontScaleLimit maxScale={1.6}>
          <Chip label={formatMessageTime(message.sentAt)} style={styles.separator} />
        </FontScaleLimit>
      )}
      {isFirstUnread && <UnreadMarker />}
      <View style={styles.columns}>
        {hasAvatarColumn && (
          <View style={styles.avatarColumn}>
            {isFirstOfSender && (
              <Touchable
                aria-label={`Profile of ${message.sender.name}`}
                hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
                onPress={() => navigation.navigate('Profile', {userId: message.senderId})}>
                <Avatar person={message.sender} size={AVATAR_SIZE} />
              </Touchable>
            )}
          </View>
        )}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {hasAvatarColumn && isFirstOfSender && (
            <Text variant="chip" color="textSecondary" numberOfLines={1} style={styles.senderName}>
              {message.sender.name}
            </Text>
          )}
          <MessageBubble message={message} isOwn={isOwn} onOpenMenu={() => onOpenMenu(message)} />
          {status && <MessageStatus message={message} status={status} readAt={readAt} />}
        </View>
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  firstRow: {paddingTop: spacing.md},
  followingRow: {paddingTop: spacing.xs},
  separator: {alignSelf: 'center', marginBottom: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.sm},
  avatarColumn: {width: AVATAR_SIZE},
  content: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  ownContent: {alignItems: 'flex-end'},
  senderName: {paddingHorizontal: spacing.xs},
});
