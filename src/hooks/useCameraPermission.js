import {useEffect, useState} from 'react';

import {useServices} from '../services/ServicesContext';
import {useIsAppActive} from './useIsAppActive';

/**
 * Prompts on mount if needed, and checks again when the app returns from the system settings.
 *
 * @returns {'checking' | 'granted' | 'denied'}
 */
export function useCameraPermission() {
  const {camera} = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState('checking');

  useEffect(() => {
    camera
      .getPermission()
      .then(status => (status === 'undetermined' ? camera.requestPermission() : status))
      .then(setPermission, () => setPermission('denied'));
  }, [camera]);

  // This never prompts: Android's prompt itself backgrounds the app, which would cause a loop.
  // Revoking a permission restarts the app, so only a denial needs the check.
  useEffect(() => {
    if (isAppActive && permission === 'denied') {
      camera.getPermission().then(status => {
        if (status === 'granted') {
          setPermission(status);
        }
      });
    }
  }, [camera, isAppActive, permission]);

  return permission;
}
