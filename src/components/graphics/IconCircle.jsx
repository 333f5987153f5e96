import {StyleSheet, View} from 'react-native';

import {radii, sizes, tones} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Icon from './Icon';

/** `tone` is a key of `tones`. */
export default function IconCircle({icon, tone = 'neutral', size = sizes.touchTarget}) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];

  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
