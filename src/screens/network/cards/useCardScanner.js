import {useState} from 'react';

import {useScanDeduplication} from '../../../hooks/useScanDeduplication';
import {useGetCardQuery, useGetOrganizationQuery} from '../../../services/api';
import {useServices} from '../../../services/ServicesContext';
import {parseScannedCode} from './parseScannedCode';
import {SCAN_NOTICES} from './scanNotices';
import {useOpenCard} from './useOpenCard';

/** Returns the frame callback of the camera, and the notice for the latest scan. */
export function useCardScanner() {
  const {serverUrl, vibration} = useServices();
  const ownCardToken = useGetCardQuery().data?.cardToken;
  const publicUrl = useGetOrganizationQuery().data?.publicUrl ?? serverUrl;
  const [noticeKey, setNoticeKey] = useState(null);
  const openCard = useOpenCard(setNoticeKey);

  async function submitCode(text) {
    const {kind, cardToken} = parseScannedCode(text, [publicUrl, serverUrl]);
    if (kind !== 'card' || cardToken === ownCardToken) {
      vibration.vibrate('warning');
      setNoticeKey(kind === 'card' ? 'ownCard' : kind);
      return;
    }
    vibration.vibrate('success');
    setNoticeKey('submitting');
    await openCard(cardToken);
  }

  const handleCodeScanned = useScanDeduplication(submitCode);
  return {notice: SCAN_NOTICES[noticeKey], handleCodeScanned};
}
