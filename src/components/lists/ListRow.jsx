import {Pressable, StyleSheet, View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {opacities, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Icon from '../graphics/Icon';
import IconCircle from '../graphics/IconCircle';
import Text from '../text/Text';

/**
 * `icon` is drawn in a circle when the row has a subtitle, unless `hasIconCircle` says otherwise.
 * `trailing` is static content, such as a Chip. `accessory` is a separate control, such as an
 * IconButton, and stays outside the row's own touch target. `tone` is a key of `tones`.
 * Large text takes the width of the icon and the chevron, and has `value` and `trailing` below it,
 * unless `trailing` is the indicator of a switch, a radio or a checkbox.
 */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  accessory,
  onPress,
  tone = 'neutral',
  chevron = Boolean(onPress) && !trailing && !accessory && tone !== 'danger',
  hasIconCircle = Boolean(subtitle),
  'aria-checked': isChecked,
  hasTrailingIndicator = isChecked !== undefined,
  numberOfLines,
  disabled = false,
  style,
  children,
  ...pressableProps
}) {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();
  const maxLineCount = isTextLarge && numberOfLines ? 2 * numberOfLines : numberOfLines;
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const rowStyle = [
    styles.row,
    accessory && styles.rowWithAccessory,
    disabled && styles.disabled,
    style,
  ];

  const isStacked = isTextLarge && !hasTrailingIndicator;
  const valueAndTrailing = (
    <>
      {(Boolean(value) || value === 0) && (
        <Text variant="label" style={!isStacked && styles.value}>
          {value}
        </Text>
      )}
      {trailing && (
        <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      )}
    </>
  );
  const content = (
    <>
      {leading}
      {icon &&
        !isTextLarge &&
        (hasIconCircle ? (
          <IconCircle icon={icon} tone={tone} />
        ) : (
          <Icon icon={icon} size={22} color={titleColor} />
        ))}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {children && <View style={styles.details}>{children}</View>}
        {isStacked && valueAndTrailing}
      </View>
      {!isStacked && valueAndTrailing}
      {chevron && !isTextLarge && <Icon icon={ChevronRightIcon} size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role="button"
          aria-checked={isChecked}
          disabled={disabled}
          onPress={onPress}
          style={({pressed}) => [rowStyle, pressed && {backgroundColor: colors.surfaceMuted}]}
          {...pressableProps}>
          {content}
        </Pressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  row: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowWithAccessory: {paddingRight: spacing.sm},
  disabled: {opacity: opacities.disabled},
  texts: {flex: 1},
  details: {gap: spacing.xs, paddingTop: spacing.xs},
  value: {maxWidth: '50%', textAlign: 'right'},
  trailing: {maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs},
  stackedTrailing: {alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs},
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 6,
  },
});
