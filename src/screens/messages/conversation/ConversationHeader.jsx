import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import BackButton from '../../../components/buttons/BackButton';
import Touchable from '../../../components/buttons/Touchable';
import HeaderBackground from '../../../components/layout/HeaderBackground';
import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {sizes, spacing} from '../../../theme';
import {formatCount, joinWithDot} from '../../../utils/text';
import ConversationAvatar from '../ConversationAvatar';
import {getConversationTitle} from '../conversationText';
import {useTypingText} from '../useTypingText';
import ConversationMenu from './ConversationMenu';
import {getDetailsLink} from './detailsLink';

function formatSubtitle({peer, memberCount, isMuted}) {
  const description = peer
    ? peer.company
    : memberCount && formatCount(memberCount, 'person', 'people');
  return joinWithDot(description, isMuted && 'Muted');
}

/** @param {{conversation: import('../conversationText').Conversation}} props */
export default function ConversationHeader({conversation}) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const subtitle = useTypingText(conversation) ?? formatSubtitle(conversation);
  const detailsLink = getDetailsLink(conversation);

  return (
    <HeaderBackground style={styles.header}>
      <BackButton />
      <Touchable
        accessibilityHint={detailsLink?.label}
        disabled={!detailsLink}
        isDimmed={false}
        onPress={() => navigation.navigate(detailsLink.routeName, detailsLink.params)}
        style={styles.identity}>
        {!isTextLarge && <ConversationAvatar conversation={conversation} size={42} />}
        <View style={styles.texts}>
          <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
            {getConversationTitle(conversation)}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </Touchable>
      <ConversationMenu conversation={conversation} />
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
