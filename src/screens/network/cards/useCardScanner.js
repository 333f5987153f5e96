import {useRef, useState} from 'react';

import {useGetCardQuery, useGetOrganizationQuery} from '../../../services/api';
import {useServices} from '../../../services/ServicesContext';
import {SECOND_MS} from '../../../utils/dates';
import {parseScannedCode} from './parseScannedCode';
import {SCAN_NOTICES} from './scanNotices';
import {useOpenCard} from './useOpenCard';

// A code counts as a new scan after it has been out of the camera frame for this long.
const RESCAN_INTERVAL_MS = 2 * SECOND_MS;

/** Returns the frame callback of the camera, and the notice for the latest scan. */
export function useCardScanner() {
  const {serverUrl, vibration} = useServices();
  const ownCardToken = useGetCardQuery().data?.cardToken;
  const publicUrl = useGetOrganizationQuery().data?.publicUrl ?? serverUrl;
  const [noticeKey, setNoticeKey] = useState(null);
  const openCard = useOpenCard(setNoticeKey);
  const lastSeenTimes = useRef(new Map());
  const isSubmitting = useRef(false);

  async function handleCodeScanned(text) {
    const lastSeenTime = lastSeenTimes.current.get(text) ?? 0;
    lastSeenTimes.current.set(text, Date.now());
    if (isSubmitting.current || Date.now() - lastSeenTime < RESCAN_INTERVAL_MS) {
      return;
    }

    const {kind, cardToken} = parseScannedCode(text, [publicUrl, serverUrl]);
    if (kind !== 'card' || cardToken === ownCardToken) {
      vibration.vibrate('warning');
      setNoticeKey(kind === 'card' ? 'ownCard' : kind);
      return;
    }
    vibration.vibrate('success');
    setNoticeKey('submitting');
    isSubmitting.current = true;
    await openCard(cardToken);
    isSubmitting.current = false;
  }

  return {notice: SCAN_NOTICES[noticeKey], handleCodeScanned};
}
