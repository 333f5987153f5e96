import {StyleSheet, View} from 'react-native';

import Avatar from '../../../components/graphics/Avatar';
import QrCode from '../../../components/graphics/QrCode';
import AvatarCard from '../../../components/layout/AvatarCard';
import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {useIsWindowTall} from '../../../hooks/useIsWindowTall';
import {spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatEmail, joinWithDot} from '../../../utils/text';
import TagChips from '../TagChips';

const AVATAR_SIZE = 88;
const MAX_INTEREST_COUNT = 3;

/** @param {{user: import('../../../services/api/generated/schema').Account, url: string}} props */
export default function BusinessCard({user, url}) {
  const {colors} = useTheme();
  const position = joinWithDot(user.title, user.company);
  const isTextLarge = useIsTextLarge();
  // The QR code must be in view without scrolling.
  const isQrCodeFirst = !useIsWindowTall() || isTextLarge;
  const qrCode = (
    <QrCode
      value={url}
      label="Business card QR code"
      style={[styles.qrCode, {borderColor: colors.border}]}
    />
  );

  return (
    <AvatarCard
      avatar={<Avatar person={user} size={AVATAR_SIZE} />}
      avatarSize={AVATAR_SIZE}
      style={styles.card}>
      {isQrCodeFirst && qrCode}
      <View>
        <Text role="heading" variant="title" style={styles.name}>
          {user.name}
        </Text>
        {Boolean(position) && (
          <Text color="textSecondary" style={styles.centered}>
            {position}
          </Text>
        )}
      </View>
      {user.interests.length > 0 && (
        <TagChips isCentered tags={user.interests.slice(0, MAX_INTEREST_COUNT)} />
      )}
      {!isQrCodeFirst && qrCode}
      <View style={styles.details}>
        {[formatEmail(user.email), user.phone].filter(Boolean).map(detail => (
          <Text key={detail} variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        ))}
      </View>
    </AvatarCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xl},
  name: {marginBottom: 2, fontSize: 24, lineHeight: 30, textAlign: 'center'},
  centered: {textAlign: 'center'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  detail: {maxWidth: '100%', textAlign: 'center'},
  qrCode: {borderWidth: 1},
});
