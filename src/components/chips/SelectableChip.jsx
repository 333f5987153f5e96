import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import {radii, sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Touchable from '../buttons/Touchable';
import Icon from '../graphics/Icon';
import Text from '../text/Text';

/** `role` is 'radio' for one choice of several, or 'checkbox' for an independent toggle. */
export default function SelectableChip({
  label,
  role = 'checkbox',
  isSelected,
  hasOutline = role === 'checkbox',
  ...pressableProps
}) {
  const {colors} = useTheme();
  const isCheckbox = role === 'checkbox';
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = hasOutline && !isSelected ? colors.border : backgroundColor;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...pressableProps}>
      <View style={[styles.chip, {backgroundColor, borderColor}]}>
        {isCheckbox && isSelected && <Icon icon={CheckIcon} size={14} color="onPrimary" />}
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
