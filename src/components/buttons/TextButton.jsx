import {ActivityIndicator, StyleSheet} from 'react-native';

import {sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Icon from '../graphics/Icon';
import Text from '../text/Text';
import Touchable from './Touchable';

/** `size` is 'regular' or 'compact'. `color` is a key of the theme's `colors`. */
export default function TextButton({
  label,
  icon,
  color = 'text',
  size = 'regular',
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const {colors} = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={disabled}
      style={[styles.button, style]}
      {...pressableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        style={[styles.label, size === 'compact' && styles.compactLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  compactLabel: {fontSize: 13, lineHeight: 18},
});
