import {useCallback} from 'react';

import {showToast} from '../components/feedback/toast';
import {useServices} from '../services/ServicesContext';

/** Returns `openUrl(url)`, which shows a toast when the phone has no app for `url`. */
export function useOpenUrl() {
  const {linking} = useServices();

  return useCallback(
    async url => {
      try {
        await linking.openUrl(url);
      } catch {
        showToast({message: 'No app on this phone can open that.', tone: 'warning'});
      }
    },
    [linking],
  );
}
