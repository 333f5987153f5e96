import {View} from 'react-native';

import {useTheme} from '../../ThemeContext';

/** One placeholder block. `color` is a key of the theme's `colors`. */
export default function Skeleton({
  width = '100%',
  height = 16,
  radius = 8,
  color = 'surfaceMuted',
  style,
}) {
  const {colors} = useTheme();

  return (
    <View style={[{width, height, borderRadius: radius, backgroundColor: colors[color]}, style]} />
  );
}
