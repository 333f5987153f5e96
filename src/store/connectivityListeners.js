import {baseApi} from '../services/api/baseApi';
import {sendRequest} from '../services/api/request';
import {SECOND_MS} from '../utils/dates';
import {TIMEOUT_ERROR} from '../utils/errors';
import {
  hasReconnected,
  requestTimedOut,
  selectIsOnline,
  serverReachabilityChanged,
} from './connectivitySlice';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

function needsProbe({connectivity}) {
  return connectivity.isDeviceOnline && !connectivity.isServerReachable;
}

export function addConnectivityListeners(startListening) {
  // A timeout means a slow endpoint, or a network that drops every packet, as venue Wi-Fi can.
  startListening({
    actionCreator: requestTimedOut,
    async effect(action, {dispatch, getState, subscribe, unsubscribe}) {
      if (!selectIsOnline(getState())) {
        return;
      }
      unsubscribe();
      const [probe] = await Promise.allSettled([dispatch(sendRequest({url: '/health'}))]);
      if (probe.reason === TIMEOUT_ERROR) {
        dispatch(serverReachabilityChanged(false));
      }
      subscribe();
    },
  });

  startListening({
    actionCreator: serverReachabilityChanged,
    async effect(action, {cancelActiveListeners, condition, dispatch, getState}) {
      cancelActiveListeners();
      while (needsProbe(getState())) {
        if (await condition((nextAction, state) => !needsProbe(state), PROBE_INTERVAL_MS)) {
          return;
        }
        // `sendRequest` records the outcome in the connectivity state.
        await Promise.allSettled([dispatch(sendRequest({url: '/health'}))]);
      }
    },
  });

  startListening({
    predicate: hasReconnected,
    effect: (action, {dispatch}) => dispatch(baseApi.internalActions.onOnline()),
  });
}
