import {useState} from 'react';

import {showToast} from '../components/feedback/toast';
import {getErrorMessage} from '../utils/errors';

/** Returns `[runAction, isRunning]` for a button. A rejection of `action` shows as a toast. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'danger'});
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
