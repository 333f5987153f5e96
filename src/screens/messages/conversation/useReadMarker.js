import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {conversationRead} from '../../../services/chat/socketActions';
import {
  conversationBlurred,
  conversationFocused,
  selectIsChatConnected,
} from '../../../store/chatSlice';

/** While the conversation is on screen, records it as active and reads it up to `sequenceNumber`. */
export function useReadMarker(conversationId, sequenceNumber) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const isConnected = useSelector(selectIsChatConnected);

  useEffect(() => {
    if (isVisible) {
      dispatch(conversationFocused(conversationId));
      return () => dispatch(conversationBlurred(conversationId));
    }
  }, [conversationId, dispatch, isVisible]);

  // `isConnected` is a dependency so that a reconnection repeats a frame that a dead socket lost.
  useEffect(() => {
    if (isVisible && sequenceNumber) {
      dispatch(conversationRead({conversationId, sequenceNumber}));
    }
  }, [conversationId, dispatch, isConnected, isVisible, sequenceNumber]);
}
