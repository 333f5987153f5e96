import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../theme';
import {useTheme} from '../ThemeContext';
import Text from './Text';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'surfaceMuted', foreground: 'text'},
  surface: {background: 'surface', foreground: 'text'},
  accent: {background: 'accent', foreground: 'onAccent'},
  header: {background: 'headerControl', foreground: 'onHeader'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
};

export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        {backgroundColor: colors[background]},
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && Icon && <Icon size={20} color={colors[foreground]} strokeWidth={1.8} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Pressable>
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
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: 0.75},
  disabled: {opacity: 0.45},
});
