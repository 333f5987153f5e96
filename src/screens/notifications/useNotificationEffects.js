import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnreadMessageCount} from '../../hooks/useUnreadMessageCount';
import {useUnreadNotificationCount} from '../../hooks/useUnreadNotificationCount';
import {registerDevice} from '../../services/notifications/registerDevice';
import {startAlerts} from '../../services/notifications/startAlerts';
import {useServices} from '../../services/ServicesContext';

/** Registers on each foreground and reconnection, because a provider can rotate the token. */
function useDeviceRegistration() {
  const dispatch = useDispatch();
  const {pushService} = useServices();
  const sessionId = useCurrentUser()?.sessionId;
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (pushService && isAppActive && isOnline) {
      dispatch(registerDevice());
    }
  }, [dispatch, isAppActive, isOnline, pushService, sessionId]);
}

function useAppIconBadge() {
  const {notifications} = useServices();
  const unreadCount = useUnreadMessageCount() + useUnreadNotificationCount();
  const isAppActive = useIsAppActive();

  // iOS refuses the count without the permission. `isAppActive` sets it again after a grant.
  useEffect(() => {
    notifications.setBadgeCount(unreadCount).catch(() => {});
  }, [isAppActive, notifications, unreadCount]);
}

/** Keeps alerts, the device token and the app icon's badge current while a user is signed in. */
export function useNotificationEffects() {
  const dispatch = useDispatch();

  useEffect(() => dispatch(startAlerts()), [dispatch]);
  useDeviceRegistration();
  useAppIconBadge();
}
