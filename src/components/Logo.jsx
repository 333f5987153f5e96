import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../ThemeContext';

export default function Logo({size = 72}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx="32" cy="32" r="32" fill={colors.accent} />
        <Path d="M21 14 32 52 15 30l5-4-5-4zM43 14 32 52l17-22-5-4 5-4z" fill={colors.onAccent} />
        <Circle cx="42" cy="31" r="2" fill={colors.accent} />
      </Svg>
    </View>
  );
}
