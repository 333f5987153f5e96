import {StyleSheet, TextInput} from 'react-native';

import {fonts, typography} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {useMaxFontScale} from '../text/FontScaleLimit';

/** An unframed TextInput in the theme's font. Its container draws the frame and the focus state. */
export default function Input({
  color = 'text',
  placeholderColor = 'textSecondary',
  style,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
  const maxFontScale = useMaxFontScale('body');

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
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
