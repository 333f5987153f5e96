import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useIsOnline} from '../../../hooks/useIsOnline';
import {subscribeToFrames} from '../../../services/chat/socketActions';
import {syncMessages} from '../../../services/chat/syncMessages';
import {SECOND_MS} from '../../../utils/dates';
import {isRefusal} from '../../../utils/errors';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const SYNC_FRAME_TYPES = ['auth:success', 'access:changed'];

/**
 * Synchronizes the open conversation, and again after each reconnection or failure. `syncedRange`
 * is the latest result of `syncMessages`, or null before the first.
 */
export function useMessageSync(conversationId) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [syncedRange, setSyncedRange] = useState(null);
  const [failure, setFailure] = useState(null);

  const synchronize = useCallback(async () => {
    try {
      setSyncedRange(await dispatch(syncMessages(conversationId)));
      setFailure(null);
    } catch (error) {
      setFailure({error});
    }
  }, [conversationId, dispatch]);

  // `isOnline` covers a network that admits HTTP and refuses WebSockets.
  useEffect(() => {
    synchronize();
    return dispatch(
      subscribeToFrames(({type}) => SYNC_FRAME_TYPES.includes(type) && synchronize()),
    );
  }, [dispatch, isOnline, synchronize]);

  useEffect(() => {
    if (failure && isOnline && !isRefusal(failure.error)) {
      const timer = setTimeout(synchronize, RETRY_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [failure, isOnline, synchronize]);

  return {syncedRange, error: failure?.error, synchronize};
}
