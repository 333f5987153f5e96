import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

function createZoom() {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  const current = {scale: 1, x: 0, y: 0, width: 0, height: 0};

  function applyChange({scaleChange = 1, changeX = 0, changeY = 0}) {
    current.scale = clampValue(current.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (current.width * (current.scale - 1)) / 2;
    const maxY = (current.height * (current.scale - 1)) / 2;
    current.x = clampValue(current.x + changeX, -maxX, maxX);
    current.y = clampValue(current.y + changeY, -maxY, maxY);
    scale.setValue(current.scale);
    offset.setValue(current);
  }

  function toggleZoom() {
    applyChange({scaleChange: current.scale > 1 ? 0 : DOUBLE_TAP_SCALE});
  }

  return {
    transform: [...offset.getTranslateTransform(), {scale}],
    gesture: Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onChange(applyChange),
      Gesture.Pan().runOnJS(true).onChange(applyChange),
      Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(toggleZoom),
    ),
    onLayout({nativeEvent: {layout}}) {
      current.width = layout.width;
      current.height = layout.height;
    },
  };
}

/** Fills its parent. Pinch or double-tap zooms, and a drag pans. */
export default function ZoomableImage({uri, label}) {
  const [{transform, gesture, onLayout}] = useState(createZoom);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.image, {transform}]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
});
