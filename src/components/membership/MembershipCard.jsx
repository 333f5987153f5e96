import {StyleSheet, View} from 'react-native';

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
      <View style={styles.face}>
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
  return (
    <>
      <View style={styles.topRow}>
        <View style={styles.organization}>
          {Boolean(logoUrl) && <Logo size={40} url={logoUrl} />}
          <Text variant="label" color={color} style={styles.organizationName}>
            {membership.organizationName}
          </Text>
        </View>
        <CardStatusChip membership={membership} />
      </View>
      <View style={styles.bottomRow}>
        <CardDetails membership={membership} color={color}>
          <Text variant="title" color={color}>
            {membership.name}
          </Text>
          <Text variant="captionStrong" color={color}>
            No. {membership.memberNumber}
          </Text>
        </CardDetails>
        <QrCode
          value={membership.verificationUrl}
          size={QR_CODE_SIZE}
          label="Membership QR code"
          style={styles.qrCode}
        />
      </View>
    </>
  );
}

function CompactContent({membership, color}) {
  return (
    <View style={styles.topRow}>
      <CardDetails membership={membership} color={color}>
        <Text variant="title" color={color}>
          No. {membership.memberNumber}
        </Text>
      </CardDetails>
      <CardStatusChip membership={membership} />
    </View>
  );
}

/** `children` go between the tier and the validity. */
function CardDetails({membership, color, children}) {
  return (
    <View style={styles.texts}>
      <Text variant="overline" color={color}>
        {membership.tier}
      </Text>
      {children}
      <Text variant="captionStrong" color={color}>
        {formatValidity(membership)}
      </Text>
    </View>
  );
}

function CardStatusChip({membership}) {
  const toneProps = hasMemberRights(membership) ? {tone: 'inverse'} : {};
  return <MembershipStatusChip status={membership.status} {...toneProps} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card},
  face: {gap: spacing.xxl, padding: spacing.xl, borderRadius: radii.card, overflow: 'hidden'},
  topRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md},
  bottomRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
  },
  organization: {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  organizationName: {flex: 1},
  // With no flex basis, a long name or large text moves the QR code to the next line.
  texts: {flexGrow: 1, maxWidth: '100%', gap: 2},
  qrCode: {alignSelf: 'flex-end'},
});
