import {useMemo, useState} from 'react';
import {Animated, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import OfflineBanner from '../feedback/OfflineBanner';
import FontScaleLimit from '../text/FontScaleLimit';
import {ScreenContext} from './ScreenContext';
import ScreenHeader from './ScreenHeader';

const DEFAULT_OVERLAP = 64;
const OFFLINE_BANNER_HEIGHT = 48;
const MAX_FOOTER_FONT_SCALE = 1.4;

/**
 * The frame of every screen: header, Offline banner, content and footer. It does not scroll.
 *
 * `variant` is 'standard' (back button, centered title) or 'large' (tab root), and `header` replaces
 * either. `overlap` is true, or the number of points by which the header extends behind the first
 * card of a ScrollContent. `background` is a key of the theme's `colors`. A screen that positions
 * the Offline banner itself passes null as `offlineMessage`.
 */
export default function Screen({
  title,
  overline,
  variant,
  headerRight,
  headerContent,
  header,
  background = 'background',
  overlap = background === 'header',
  footer,
  offlineMessage,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [scrollOffset] = useState(() => new Animated.Value(0));

  const hasOfflineBanner = !isOnline && offlineMessage !== null;
  const isContentOnHeader = Boolean(overlap);
  const overlapHeight = overlap === true ? DEFAULT_OVERLAP : overlap;
  const bannerHeight = hasOfflineBanner ? OFFLINE_BANNER_HEIGHT : 0;
  const hasFooter = Boolean(footer);
  const footerInset = Math.max(insets.bottom, spacing.md);
  const screenLayout = useMemo(
    () => ({hasFooter, isContentOnHeader, scrollOffset}),
    [hasFooter, isContentOnHeader, scrollOffset],
  );

  return (
    <ScreenContext value={screenLayout}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the footer's safe-area padding goes behind it.
        keyboardVerticalOffset={hasFooter ? spacing.md - footerInset : 0}
        style={[styles.screen, {backgroundColor: colors[background]}]}>
        {header === undefined ? (
          <ScreenHeader
            title={title}
            overline={overline}
            variant={variant}
            right={headerRight}
            extension={isContentOnHeader ? overlapHeight + bannerHeight : 0}>
            {headerContent}
          </ScreenHeader>
        ) : (
          header
        )}
        {hasOfflineBanner && (
          <OfflineBanner
            message={offlineMessage}
            style={isContentOnHeader ? styles.bannerOnHeader : styles.banner}
          />
        )}
        <View style={styles.content}>{children}</View>
        {hasFooter && (
          <View
            style={[
              styles.footer,
              {paddingBottom: footerInset},
              {backgroundColor: colors.surface, borderColor: colors.border},
            ]}>
            <FontScaleLimit maxScale={MAX_FOOTER_FONT_SCALE}>{footer}</FontScaleLimit>
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
  bannerOnHeader: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
