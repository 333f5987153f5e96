import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
