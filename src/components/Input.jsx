import {StyleSheet, TextInput} from 'react-native';

import {fonts, MAX_FONT_SCALE, typography} from '../theme';
import {useTheme} from '../ThemeContext';

/** An unframed TextInput in the theme's font. Its container draws the frame and the focus state. */
export default function Input({
  color = 'text',
  placeholderColor = 'textSecondary',
  style,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors[placeholderColor]}
      cursorColor={colors[color]}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, {color: colors[color]}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // `lineHeight` is omitted because it misaligns single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
