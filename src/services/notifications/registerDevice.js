import {Platform} from 'react-native';

import {sendRequest} from '../api/request';

/** Starts push delivery to this installation. Requires `pushService`, and never rejects. */
export function registerDevice() {
  return async (dispatch, getState, {pushService}) => {
    try {
      const token = await pushService.getToken();
      await pushService.register(token);
      const body = {token, platform: Platform.OS};
      await dispatch(sendRequest({url: '/devices', method: 'POST', body}));
    } catch {
      // The socket still delivers alerts and badges until the next attempt.
    }
  };
}
