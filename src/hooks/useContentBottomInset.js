import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenContext} from '../components/layout/ScreenContext';
import {sizes, spacing} from '../theme';

/** Returns the bottom padding that scrolls the last row clear of the tab bar or the home bar. */
export function useContentBottomInset() {
  const insets = useSafeAreaInsets();
  const {hasFooter} = useContext(ScreenContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  if (hasFooter) {
    return spacing.lg;
  }
  return insets.bottom + (hasTabBar ? sizes.tabBar + spacing.xxxl : spacing.lg);
}
