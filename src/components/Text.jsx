import {Text as NativeText} from 'react-native';

import {MAX_FONT_SCALE, typography} from '../theme';
import {useTheme} from '../ThemeContext';

/** `variant` is a key of `typography`, and `color` is a key of the theme's `colors`. */
export default function Text({variant = 'body', color = 'text', style, ...textProps}) {
  const {colors} = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
