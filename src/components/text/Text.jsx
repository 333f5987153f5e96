import {StyleSheet, Text as NativeText} from 'react-native';

import {typography} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {useMaxFontScale} from './FontScaleLimit';

/** `variant` is a key of `typography`, and `color` is a key of the theme's `colors`. */
export default function Text({variant = 'body', color = 'text', style, ...textProps}) {
  const {colors} = useTheme();
  const maxFontScale = useMaxFontScale(variant);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        {color: colors[color]},
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, a rounding error makes iOS shrink fitted text to 4 points.
  fitted: {lineHeight: null},
});
