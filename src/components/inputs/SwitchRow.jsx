import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {useReduceMotion} from '../../hooks/useReduceMotion';
import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import ListRow from '../lists/ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 150;

/** A ListRow that is one switch, so that the whole row is its touch target. Put it in a RowGroup. */
export default function SwitchRow({title, subtitle, value, onChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({isOn}) {
  const {colors} = useTheme();
  const isMotionReduced = useReduceMotion();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <View style={[styles.track, {backgroundColor: isOn ? colors.primary : colors.controlOutline}]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.switchThumb,
            transform: [{translateX}],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill},
});
