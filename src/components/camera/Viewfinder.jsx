import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../ThemeContext';

const CORNERS_PATH = [
  'M3 59V31A28 28 0 0 1 31 3H59',
  'M201 3H229A28 28 0 0 1 257 31V59',
  'M257 201V229A28 28 0 0 1 229 257H201',
  'M59 257H31A28 28 0 0 1 3 229V201',
].join('');

/** Corner marks over the camera, above the center so that a result panel fits below them. */
export default function Viewfinder() {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.topSpacer} />
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 260 260">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onHeader}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {alignItems: 'center', pointerEvents: 'none'},
  topSpacer: {flex: 1},
  frame: {width: '67%', maxWidth: 300, aspectRatio: 1},
  bottomSpacer: {flex: 2},
});
