import {useEffect, useState} from 'react';

import {useServices} from '../services/ServicesContext';
import {useIsAppActive} from './useIsAppActive';

/** `status` is null until it is read, and is read again when the app returns to the foreground. */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isAppActive) {
      notifications.getPermission().then(setStatus);
    }
  }, [isAppActive, notifications]);

  async function requestPermission() {
    setStatus(await notifications.requestPermission());
  }

  return {status, isMissing: status !== null && status !== 'granted', requestPermission};
}
