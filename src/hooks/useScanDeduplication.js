import {useRef} from 'react';

import {SECOND_MS} from '../utils/dates';

// A code counts as a new scan after it has been out of the camera frame for this long.
const RESCAN_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Returns the frame callback of the camera. It calls the async `submitCode` once for a code that
 * stays in the frame, and for one code at a time.
 */
export function useScanDeduplication(submitCode) {
  const lastSeenTimes = useRef(new Map());
  const isSubmitting = useRef(false);

  return async function handleCodeScanned(text) {
    if (Date.now() - (lastSeenTimes.current.get(text) ?? 0) < RESCAN_INTERVAL_MS) {
      lastSeenTimes.current.set(text, Date.now());
    } else if (!isSubmitting.current) {
      lastSeenTimes.current.set(text, Date.now());
      isSubmitting.current = true;
      try {
        await submitCode(text);
      } finally {
        isSubmitting.current = false;
      }
    }
  };
}
