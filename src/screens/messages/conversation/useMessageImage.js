import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useIsOnline} from '../../../hooks/useIsOnline';
import {loadMessageImage} from '../../../services/chat/messageImages';
import {getMessageKey} from './messageRows';

/** Returns `{uri, hasFailed}` for the message's image, and tries again when the connection returns. */
export function useMessageImage(message, variant) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({});

  useEffect(() => {
    const messageKey = getMessageKey(message);
    let isCurrent = true;
    dispatch(loadMessageImage(message, variant)).then(
      uri => isCurrent && setResult({messageKey, uri}),
      () => isCurrent && setResult({messageKey, hasFailed: true}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, message, variant]);

  // The list recycles rows, so the state can belong to another message.
  return result.messageKey === getMessageKey(message) ? result : {};
}
