import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../ThemeContext';
import RemoteImage from './RemoteImage';

/** The organization's logo at `url`, over Lapel's own, which shows until that image has loaded. */
export default function Logo({size = 72, url}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx="32" cy="32" r="32" fill={colors.accent} />
        <Path d="M21 14 32 52 15 30l5-4-5-4zM43 14 32 52l17-22-5-4 5-4z" fill={colors.onAccent} />
        <Circle cx="42" cy="31" r="2" fill={colors.accent} />
      </Svg>
      {Boolean(url) && (
        <RemoteImage url={url} style={[StyleSheet.absoluteFill, {borderRadius: size / 2}]} />
      )}
    </View>
  );
}
