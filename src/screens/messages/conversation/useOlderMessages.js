import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {loadOlderMessages} from '../../../services/chat/syncMessages';

/** `status` is 'idle', 'loading' or 'failed'. */
export function useOlderMessages(conversationId, olderCursor) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('idle');

  async function loadOlderPage() {
    if (!olderCursor || status === 'loading') {
      return;
    }
    setStatus('loading');
    try {
      await dispatch(loadOlderMessages(conversationId, olderCursor));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {status, loadOlderPage};
}
