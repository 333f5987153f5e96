import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 5000;

/** Shows `message` in the ToastHost. `tone` is 'success', 'neutral', 'warning' or 'danger'. */
export function showToast({message, tone = 'success'}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'banner',
    text1: message,
    props: {tone},
    visibilityTime: tone === 'danger' ? ERROR_DURATION_MS : DURATION_MS,
  });
}
