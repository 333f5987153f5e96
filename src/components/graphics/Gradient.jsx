import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const END_POINTS = {diagonal: {x2: '1', y2: '0.6'}, vertical: {x2: '0', y2: '1'}};

/** Fills its parent with a linear gradient. `direction` is 'diagonal' or 'vertical'. */
export default function Gradient({
  startColor,
  endColor = startColor,
  startOpacity = 1,
  endOpacity = 1,
  endOffset = 1,
  direction = 'diagonal',
}) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...END_POINTS[direction]}>
            <Stop offset="0" stopColor={startColor} stopOpacity={startOpacity} />
            <Stop offset={endOffset} stopColor={endColor} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
