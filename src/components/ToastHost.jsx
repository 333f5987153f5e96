import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {shadows, sizes, spacing} from '../theme';
import Banner from './Banner';

function renderBanner({isVisible, text1, props}) {
  return isVisible ? <Banner tone={props.tone} message={text1} style={styles.toast} /> : null;
}

const TOAST_CONFIG = {banner: renderBanner};

/** Displays the messages of `showToast`. Render it once, after the navigator. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  // The offset leaves the header's buttons uncovered.
  return (
    <Toast
      type="banner"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.touchTarget + spacing.xxl}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingVertical: 14,
    boxShadow: shadows.floating,
  },
});
