import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {shadows, sizes, spacing, tones} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Banner from './Banner';
import {displayLatestToast} from './toast';

const TOAST_CONFIG = {
  banner: ({isVisible, text1, props}) =>
    isVisible ? <ToastBanner tone={props.tone} message={text1} /> : null,
};

/** Displays the messages of `showToast`. A Modal covers the app's host, so it needs its own. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  // A toast outlives the sheet that it appeared over.
  useEffect(() => displayLatestToast, []);

  // The offset leaves the header's buttons uncovered.
  return (
    <Toast
      type="banner"
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + sizes.touchTarget + spacing.xxl}
    />
  );
}

function ToastBanner({tone, message}) {
  const {colors} = useTheme();

  return (
    <Banner
      tone={tone}
      message={message}
      style={[styles.toast, {borderColor: colors[tones[tone].foreground]}]}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xxxl,
    paddingVertical: spacing.md,
    borderWidth: 1,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
