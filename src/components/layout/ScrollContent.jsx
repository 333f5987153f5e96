import {useContext, useEffect, useMemo, useState} from 'react';
import {Animated, RefreshControl, StyleSheet} from 'react-native';

import {useContentBottomInset} from '../../hooks/useContentBottomInset';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {ScreenContext} from './ScreenContext';
import {SurfaceContext} from './SurfaceContext';

/** The scrolling body of a Screen. The refresh spinner shows until `onRefresh()` settles. */
export default function ScrollContent({onRefresh, gap = spacing.md, children, ...scrollViewProps}) {
  const {colors} = useTheme();
  const {isContentOnHeader, scrollOffset} = useContext(ScreenContext);
  const paddingBottom = useContentBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleScroll = useMemo(
    () =>
      isContentOnHeader
        ? Animated.event([{nativeEvent: {contentOffset: {y: scrollOffset}}}], {
            useNativeDriver: true,
          })
        : undefined,
    [isContentOnHeader, scrollOffset],
  );

  // The header extends again when a skeleton or an error state replaces scrolled content.
  useEffect(() => () => scrollOffset?.setValue(0), [scrollOffset]);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <Animated.ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={isContentOnHeader ? colors.onHeaderSecondary : colors.textSecondary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      contentContainerStyle={[
        styles.content,
        isContentOnHeader && styles.contentOnHeader,
        {gap, paddingBottom},
      ]}
      {...scrollViewProps}>
      <SurfaceContext value="background">{children}</SurfaceContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  contentOnHeader: {paddingTop: spacing.xs},
});
