import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {radii, shadows, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatValidity, hasMemberRights} from '../../utils/membership';
import Touchable from '../buttons/Touchable';
import Gradient from '../graphics/Gradient';
import Logo from '../graphics/Logo';
import QrCode from '../graphics/QrCode';
import RingPattern from '../graphics/RingPattern';
import FontScaleLimit from '../text/FontScaleLimit';
import Text from '../text/Text';
import MembershipStatusChip from './MembershipStatusChip';

const QR_CODE_SIZE = 110;
const MAX_CHIP_FONT_SCALE = 1.15;
// Beyond either limit, the name does not fit beside the QR code.
const MIN_WIDE_LAYOUT_WIDTH = 375;
const MAX_SHORT_NAME_LENGTH = 24;
// Keys of the theme's colors. Only a card that gives member rights is gold.
const VALID_PALETTE = {start: 'membershipCardStart', end: 'membershipCardEnd', text: 'onAccent'};
const INVALID_PALETTE = {start: 'fieldBorder', end: 'border', text: 'text'};

/**
 * The 'compact' `variant` omits the organization, the name and the QR code.
 *
 * @param {{membership: import('../../utils/membership').Membership}} props
 */
export default function MembershipCard({
  membership,
  logoUrl,
  variant = 'full',
  onPress,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const palette = hasMemberRights(membership) ? VALID_PALETTE : INVALID_PALETTE;
  const isCompact = variant === 'compact';
  const Content = isCompact ? CompactContent : FullContent;

  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, {boxShadow: isCompact ? shadows.card : shadows.floating}]}
      {...touchableProps}>
      <View style={[styles.face, isCompact && styles.compactFace]}>
        <Gradient startColor={colors[palette.start]} endColor={colors[palette.end]} />
        <RingPattern centerX="88%" centerY="100%" color={palette.text} />
        <FontScaleLimit>
          <Content membership={membership} logoUrl={logoUrl} color={palette.text} />
        </FontScaleLimit>
      </View>
    </Touchable>
  );
}

function FullContent({membership, logoUrl, color}) {
  const {width, fontScale} = useWindowDimensions();
  const isWide =
    width / fontScale >= MIN_WIDE_LAYOUT_WIDTH && membership.name.length <= MAX_SHORT_NAME_LENGTH;
  const statusChip = <CardStatusChip membership={membership} />;
  const heading = <CardHeading membership={membership} color={color} />;

  return (
    <View style={styles.fullContent}>
      <View style={styles.topRow}>
        {Boolean(logoUrl) && <Logo size={40} url={logoUrl} />}
        <Text variant="label" color={color} style={styles.organizationName}>
          {membership.organizationName}
        </Text>
        {isWide && statusChip}
      </View>
      {!isWide && heading}
      <View style={styles.bottomRow}>
        <View style={styles.texts}>
          {isWide ? heading : <View style={styles.stackedChip}>{statusChip}</View>}
          <Text variant="captionStrong" color={color}>
            No. {membership.memberNumber}
          </Text>
          <Text variant="captionStrong" color={color}>
            {formatValidity(membership)}
          </Text>
        </View>
        <QrCode
          value={membership.verificationUrl}
          size={QR_CODE_SIZE}
          label="Membership QR code"
          style={styles.qrCode}
        />
      </View>
    </View>
  );
}

function CompactContent({membership, color}) {
  return (
    <>
      <View style={styles.compactTopRow}>
        <Text variant="overline" color={color} style={styles.tier}>
          {membership.tier}
        </Text>
        <CardStatusChip membership={membership} />
      </View>
      <Text variant="title" color={color}>
        No. {membership.memberNumber}
      </Text>
      <Text variant="captionStrong" color={color}>
        {formatValidity(membership)}
      </Text>
    </>
  );
}

function CardHeading({membership: {tier, name}, color}) {
  return (
    <View style={styles.heading}>
      <Text variant="overline" color={color}>
        {tier}
      </Text>
      <Text variant="title" color={color}>
        {name}
      </Text>
    </View>
  );
}

function CardStatusChip({membership}) {
  const toneProps = hasMemberRights(membership) ? {tone: 'inverse'} : {};
  return (
    <FontScaleLimit maxScale={MAX_CHIP_FONT_SCALE}>
      <MembershipStatusChip status={membership.status} {...toneProps} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card},
  face: {padding: spacing.xl, borderRadius: radii.card, overflow: 'hidden'},
  compactFace: {paddingVertical: spacing.lg},
  fullContent: {gap: spacing.lg},
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  compactTopRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bottomRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  organizationName: {flex: 1, alignSelf: 'center'},
  tier: {flex: 1},
  heading: {gap: 2},
  texts: {flex: 1, gap: 2},
  stackedChip: {marginBottom: spacing.xs},
  qrCode: {alignSelf: 'flex-end'},
});
