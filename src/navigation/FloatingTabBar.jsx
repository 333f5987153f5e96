import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';

import Touchable from '../components/buttons/Touchable';
import CountBadge from '../components/chips/CountBadge';
import Gradient from '../components/graphics/Gradient';
import Text from '../components/text/Text';
import {radii, shadows, sizes, spacing} from '../theme';
import {useTheme} from '../ThemeContext';

const ICON_SIZE = 22;
const MAX_LABEL_SCALE = 1.2;
// In a narrower window, the longest label does not fit a pill of one fifth of the bar.
const MIN_WINDOW_WIDTH_FOR_EQUAL_TABS = 375;

// The iOS inset includes empty space above the home indicator. The Android inset has none.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? spacing.sm : -spacing.md;

// VoiceOver ignores the `tablist` and `tab` roles.
const BAR_ROLE_PROPS = Platform.OS === 'ios' ? {accessibilityRole: 'tabbar'} : {role: 'tablist'};

/** The `tabBar` of the bottom tab navigator. Screens clear it with `useContentBottomInset`. */
export default function FloatingTabBar({state, descriptors, navigation, insets}) {
  const {colors} = useTheme();

  function selectTab(route, isFocused) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      style={[
        styles.container,
        {paddingBottom: Math.max(insets.bottom + INSET_ADJUSTMENT, spacing.lg)},
      ]}>
      <Gradient
        direction="vertical"
        startColor={colors.background}
        startOpacity={0}
        endOffset={0.6}
      />
      <View
        {...BAR_ROLE_PROPS}
        style={[styles.bar, {backgroundColor: colors.surface, borderColor: colors.floatingBorder}]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={{title: route.name, ...descriptors[route.key].options}}
            isFocused={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({options, isFocused, onPress}) {
  const {colors} = useTheme();
  const {title, tabBarIcon, tabBarBadge} = options;
  const color = isFocused ? 'onPrimary' : 'textSecondary';
  const {width, fontScale} = useWindowDimensions();
  const hasEqualWidth = width / fontScale >= MIN_WINDOW_WIDTH_FOR_EQUAL_TABS;

  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
      aria-selected={isFocused}
      onPress={onPress}
      style={[
        styles.tab,
        hasEqualWidth && styles.equalTab,
        {backgroundColor: isFocused ? colors.primary : colors.surface},
      ]}>
      <View aria-hidden>
        {tabBarIcon({focused: isFocused, color: colors[color], size: ICON_SIZE})}
      </View>
      <Text
        variant="chip"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}>
        {title}
      </Text>
      <CountBadge count={tabBarBadge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: '3.5%',
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  equalTab: {flexBasis: 0, paddingHorizontal: spacing.xs},
  label: {fontSize: 11},
  badge: {position: 'absolute', top: 1, left: '50%', marginLeft: 6},
});
