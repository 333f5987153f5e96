import {ActivityIndicator, StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import CountBadge from '../chips/CountBadge';
import Icon from '../graphics/Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  header: {background: 'headerControl', foreground: 'onHeader'},
  muted: {background: 'surfaceMuted', foreground: 'text'},
  surface: {background: 'surface', foreground: 'text'},
  primary: {background: 'primary', foreground: 'onPrimary'},
  plain: {foreground: 'textSecondary'},
};

/** `label` is the accessible name. `color`, a key of `colors`, overrides the icon's color. */
export default function IconButton({
  icon,
  label,
  variant = 'header',
  color,
  badgeCount = 0,
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={disabled}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...pressableProps}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} size={22} color={color ?? foreground} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {position: 'absolute', top: -spacing.xs, right: -spacing.xs},
});
