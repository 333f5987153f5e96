import {useContext} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BackButton from '../../../components/buttons/BackButton';
import ShareButton from '../../../components/buttons/ShareButton';
import RingPattern from '../../../components/graphics/RingPattern';
import {ScreenContext} from '../../../components/layout/ScreenContext';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {radii, sizes, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';

const BACKDROP_FADE_RANGE = [0, 48];
const TITLE_FADE_RANGE = [56, 88];

export function useToolbarHeight() {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + sizes.touchTarget + 2 * spacing.md;
}

/** Back and Share, over the cover. A backdrop and the title fade in as the cover scrolls away. */
export default function EventToolbar({event}) {
  const {colors} = useTheme();
  const {scrollOffset} = useContext(ScreenContext);
  const height = useToolbarHeight();

  function getFadeStyle(inputRange) {
    return {
      opacity: scrollOffset.interpolate({inputRange, outputRange: [0, 1], extrapolate: 'clamp'}),
    };
  }

  return (
    <View style={[styles.toolbar, {height}]}>
      <Animated.View
        style={[
          styles.backdrop,
          {backgroundColor: colors.header},
          getFadeStyle(BACKDROP_FADE_RANGE),
        ]}>
        <RingPattern />
      </Animated.View>
      <BackButton />
      <Animated.View aria-hidden style={[styles.title, getFadeStyle(TITLE_FADE_RANGE)]}>
        <FontScaleLimit>
          <Text variant="heading" color="onHeader" numberOfLines={1}>
            {event.title}
          </Text>
        </FontScaleLimit>
      </Animated.View>
      <View style={styles.action}>
        {event.published && <ShareButton title={event.title} path={`/events/${event.id}/view`} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  title: {flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
  action: {width: sizes.touchTarget},
});
