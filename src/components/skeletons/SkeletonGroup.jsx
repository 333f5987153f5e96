import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';

import {useReduceMotion} from '../../hooks/useReduceMotion';
import {spacing} from '../../theme';

const PULSE = {duration: 800, useNativeDriver: true, isInteraction: false};

/**
 * Pulses its Skeleton blocks and announces them as "Loading". It has a screen's padding unless
 * `isInline` is set, for use inside a parent that is already padded.
 */
export default function SkeletonGroup({isInline = false, style, children}) {
  const isMotionReduced = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, {...PULSE, toValue: 0.6}),
        Animated.timing(opacity, {...PULSE, toValue: 1}),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, !isInline && styles.padded, {opacity}, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  padded: {flexShrink: 1, overflow: 'hidden', padding: spacing.lg},
});
