import {AppState} from 'react-native';

import {api} from '../services/api';
import {openNotification} from '../services/notifications/openNotification';
import {getLinkPath} from '../utils/links';
import {restoreCardLink} from './cardLinkPersistence';
import {deviceConnectivityChanged} from './connectivitySlice';
import {linkOpened} from './linkSlice';
import {restoreSession} from './sessionThunks';

/** Restores the session and connects the store to device events. Returns the cleanup function. */
export function startApp() {
  return (dispatch, getState, {linking, network, notifications}) => {
    const openUrl = url => url && dispatch(linkOpened(getLinkPath(url)));
    const sessionRestoration = dispatch(restoreSession());

    async function handleNotificationPress(data) {
      if (data?.path) {
        await sessionRestoration;
        dispatch(openNotification(data));
      }
    }

    dispatch(restoreCardLink());
    linking.getInitialUrl().then(openUrl);
    notifications.getInitialData().then(handleNotificationPress);

    const appStateSubscription = AppState.addEventListener('change', appState => {
      const {onFocus, onFocusLost} = api.internalActions;
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    const unsubscribeFunctions = [
      network.subscribe(isOnline => dispatch(deviceConnectivityChanged(isOnline))),
      linking.subscribe(openUrl),
      notifications.subscribeToPress(handleNotificationPress),
    ];

    return () => {
      appStateSubscription.remove();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      // These end the timers of the reachability probe, the outbox and cache eviction.
      dispatch(deviceConnectivityChanged(false));
      dispatch(api.util.resetApiState());
    };
  };
}
