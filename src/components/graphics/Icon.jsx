import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../ThemeContext';

/** Draws the heroicon `icon` as decoration. `color` is a key of the theme's `colors`. */
export default function Icon({icon: Glyph, size = 20, color = 'text', strokeWidth = 1.8}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={styles.icon}>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A press can be lost if its target unmounts, as an icon does when an image replaces it.
  icon: {pointerEvents: 'none'},
});
