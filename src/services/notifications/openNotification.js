import {linkOpened} from '../../store/linkSlice';
import {selectCurrentUser} from '../../store/sessionSlice';
import {api} from '../api';

/**
 * Handles a press on a system notification or an inbox row. Offline, the screen still opens and the
 * notification stays unread.
 *
 * @param {import('../types').NotificationData} data
 */
export function openNotification({path, notificationId}) {
  return (dispatch, getState) => {
    dispatch(linkOpened(path));
    if (notificationId && selectCurrentUser(getState())) {
      dispatch(api.endpoints.markNotificationRead.initiate({notificationId}, {track: false}));
    }
  };
}
