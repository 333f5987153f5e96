import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// The app's own requests tell whether the server is reachable. NetInfo's check would call Google,
// and on Android `isInternetReachable` is false on any network that blocks Google.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  subscribe(listener) {
    const unsubscribeFromNetwork = NetInfo.addEventListener(({type}) => listener(type !== 'none'));
    // iOS does not report a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  },
};
