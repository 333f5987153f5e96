import {useContext} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import RingPattern from '../graphics/RingPattern';
import FontScaleLimit from '../text/FontScaleLimit';
import {ScreenContext} from './ScreenContext';

/**
 * The navy header container, padded for the status bar. Its backdrop extends `extension` points
 * behind the screen's content, and retracts as that content scrolls.
 */
export default function HeaderBackground({extension = 0, style, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {scrollOffset} = useContext(ScreenContext);
  const translateY =
    scrollOffset && extension > 0
      ? scrollOffset.interpolate({
          inputRange: [0, extension],
          outputRange: [0, -extension],
          extrapolate: 'clamp',
        })
      : 0;

  return (
    <View
      style={[
        styles.header,
        extension > 0 && styles.extendedHeader,
        {paddingTop: Math.max(insets.top + spacing.md, spacing.xl)},
        style,
      ]}>
      <Animated.View
        style={[
          styles.backdrop,
          {bottom: -extension, backgroundColor: colors.header, transform: [{translateY}]},
        ]}>
        <RingPattern />
      </Animated.View>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 14, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl},
  extendedHeader: {paddingBottom: spacing.md},
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
