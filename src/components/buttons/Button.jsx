import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Icon from '../graphics/Icon';
import Text from '../text/Text';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'surfaceMuted', foreground: 'text'},
  surface: {background: 'surface', foreground: 'text'},
  accent: {background: 'accent', foreground: 'onAccent'},
  header: {background: 'headerControl', foreground: 'onHeader'},
  inverse: {background: 'onHeader', foreground: 'onAccent'},
  destructive: {background: 'dangerSolid', foreground: 'onHeader'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
};

/** `size` is 'regular' (52 points high) or 'compact' (44, for use inside cards). */
export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={disabled}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...pressableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        style={[styles.label, isCompact ? styles.compactLabel : styles.regularLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compactButton: {minHeight: sizes.touchTarget, borderRadius: radii.field},
  label: {flexShrink: 1, textAlign: 'center'},
  regularLabel: {fontSize: 16},
  compactLabel: {fontSize: 14},
});
