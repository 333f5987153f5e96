import {StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BackButton from '../../../components/buttons/BackButton';
import Gradient from '../../../components/graphics/Gradient';
import HeaderBackground from '../../../components/layout/HeaderBackground';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {sizes, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatNumber} from '../../../utils/text';

const FADE_HEIGHT = 48;

function describeProgress({checked_in: checkedInCount, confirmed: remainingCount}) {
  const ticketCount = checkedInCount + remainingCount;
  return `${formatNumber(checkedInCount)} of ${formatNumber(ticketCount)} checked in`;
}

/** The event's title and live count: on a scrim over the camera, or else on the usual header. */
export default function ScannerHeader({list, isOverCamera, right, children}) {
  const Background = isOverCamera ? CameraScrim : HeaderBackground;
  const textProps = {numberOfLines: 1, style: styles.text};

  return (
    <Background>
      <View style={styles.row}>
        <BackButton icon={XMarkIcon} label="Close the scanner" />
        <View style={styles.titles}>
          <Text role="heading" variant="label" color="onHeader" {...textProps}>
            {list?.event.title ?? 'Check-in'}
          </Text>
          {list && (
            <Text variant="caption" color="onHeaderSecondary" {...textProps}>
              {describeProgress(list.statusCounts)}
            </Text>
          )}
        </View>
        <View style={styles.right}>{right}</View>
      </View>
      {children}
    </Background>
  );
}

function CameraScrim({children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.scrim, {paddingTop: insets.top + spacing.md}]}>
      <View style={styles.backdrop}>
        <View style={[styles.shade, {backgroundColor: colors.scrim}]} />
        <View style={styles.fade}>
          <Gradient
            startColor={colors.scrim}
            endColor={colors.scrim}
            endOpacity={0}
            direction="vertical"
          />
        </View>
      </View>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    bottom: -FADE_HEIGHT,
    left: 0,
    right: 0,
    opacity: 0.75,
    pointerEvents: 'none',
  },
  shade: {flex: 1},
  fade: {height: FADE_HEIGHT},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  text: {textAlign: 'center'},
  right: {width: sizes.touchTarget},
});
