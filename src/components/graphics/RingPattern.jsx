import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../../ThemeContext';

const RING_COUNT = 15;
const RING_GAP = 20;
const INNER_RADIUS = 40;
const INNER_OPACITY = 0.15;

/** Fills its parent with concentric rings that fade outward. `color` is a key of `colors`. */
export default function RingPattern({centerX = '90%', centerY = 0, color = 'onHeader'}) {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%">
        {Array.from({length: RING_COUNT}, (_, index) => (
          <Circle
            key={index}
            cx={centerX}
            cy={centerY}
            r={INNER_RADIUS + index * RING_GAP}
            fill="none"
            stroke={colors[color]}
            strokeOpacity={INNER_OPACITY * (1 - index / RING_COUNT)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
