import {StyleSheet, View} from 'react-native';

import Avatar from '../../../components/graphics/Avatar';
import QrCode from '../../../components/graphics/QrCode';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {joinWithDot} from '../../../utils/text';
import TagChips from '../TagChips';
import {useIsWindowTall} from '../useIsWindowTall';

const AVATAR_SIZE = 88;
const AVATAR_BORDER_WIDTH = 4;
const AVATAR_OVERLAP = AVATAR_SIZE / 2 + AVATAR_BORDER_WIDTH;
const MAX_INTEREST_COUNT = 3;

/** @param {{user: import('../../../services/api/generated/schema').Account, url: string}} props */
export default function BusinessCard({user, url}) {
  const {colors} = useTheme();
  const position = joinWithDot(user.title, user.company);
  // On a short screen, the interests would push the QR code out of view.
  const showsInterests = useIsWindowTall() && user.interests.length > 0;

  return (
    <View>
      <View style={[styles.avatar, {backgroundColor: colors.surface}]}>
        <Avatar person={user} size={AVATAR_SIZE} />
      </View>
      <Card style={styles.card}>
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
        {showsInterests && (
          <TagChips isCentered tags={user.interests.slice(0, MAX_INTEREST_COUNT)} />
        )}
        <QrCode
          value={url}
          label="Business card QR code"
          style={[styles.qrCode, {borderColor: colors.border}]}
        />
        <Text variant="caption" color="textSecondary" style={styles.centered}>
          {joinWithDot(user.email, user.phone)}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    zIndex: 1,
    alignSelf: 'center',
    marginBottom: -AVATAR_OVERLAP,
    padding: AVATAR_BORDER_WIDTH,
    borderRadius: radii.pill,
  },
  card: {paddingTop: AVATAR_OVERLAP + spacing.md, paddingBottom: spacing.xl},
  name: {marginBottom: 2, fontSize: 24, lineHeight: 30, textAlign: 'center'},
  centered: {textAlign: 'center'},
  qrCode: {borderWidth: 1},
});
