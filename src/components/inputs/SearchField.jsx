import {StyleSheet, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import IconButton from '../buttons/IconButton';
import Icon from '../graphics/Icon';
import Input from './Input';

const VARIANT_COLORS = {
  header: {background: 'headerControl', text: 'onHeader', secondary: 'onHeaderSecondary'},
  surface: {background: 'surfaceMuted', text: 'text', secondary: 'textSecondary'},
};

const SHORT_PLACEHOLDER = 'Search';

/** `placeholder` is also the accessible name. It cannot wrap, so large text gets a short one. */
export default function SearchField({
  value,
  onChangeText,
  placeholder = SHORT_PLACEHOLDER,
  variant = 'header',
  style,
  ...inputProps
}) {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();
  const {background, text, secondary} = VARIANT_COLORS[variant];

  return (
    <View style={[styles.field, {backgroundColor: colors[background]}, style]}>
      <Icon icon={MagnifyingGlassIcon} color={secondary} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={isTextLarge ? SHORT_PLACEHOLDER : placeholder}
        value={value}
        onChangeText={onChangeText}
        color={text}
        placeholderColor={secondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon={XMarkIcon}
          label="Clear search"
          variant="plain"
          color={secondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: {paddingHorizontal: spacing.sm},
});
