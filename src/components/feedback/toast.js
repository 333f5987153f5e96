import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 5000;

let latestToast = null;

/** Shows `message` in the ToastHost. `tone` is 'success', 'neutral', 'warning' or 'danger'. */
export function showToast({message, tone = 'success'}) {
  const durationMs = ['warning', 'danger'].includes(tone) ? ERROR_DURATION_MS : DURATION_MS;
  latestToast = {message, tone, expiresAt: Date.now() + durationMs};
  AccessibilityInfo.announceForAccessibility(message);
  displayLatestToast();
}

/** Displays the latest toast in the topmost ToastHost, for the rest of its duration. */
export function displayLatestToast() {
  const visibilityTime = latestToast ? latestToast.expiresAt - Date.now() : 0;
  if (visibilityTime > 0) {
    const {message, tone} = latestToast;
    Toast.show({type: 'banner', text1: message, props: {tone}, visibilityTime});
  }
}
