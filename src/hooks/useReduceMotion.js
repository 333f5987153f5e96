import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

// Shared, because reading the setting takes too long for a component that animates as it mounts.
let isMotionReduced = false;

function subscribeToSetting(onChange) {
  function storeSetting(isEnabled) {
    isMotionReduced = Boolean(isEnabled);
    onChange();
  }

  AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return () => subscription.remove();
}

export function useReduceMotion() {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
