import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {queueReadMarker} from '../../../services/chat/readMarkerOutbox';
import {conversationBlurred, conversationFocused} from '../../../store/chatSlice';

/** While the conversation is on screen, records it as active and reads it up to `sequenceNumber`. */
export function useReadMarker({id: conversationId, lastReadSequenceNumber}, sequenceNumber) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const isUnread = sequenceNumber > lastReadSequenceNumber;

  useEffect(() => {
    if (isVisible) {
      dispatch(conversationFocused(conversationId));
      return () => dispatch(conversationBlurred(conversationId));
    }
  }, [conversationId, dispatch, isVisible]);

  useEffect(() => {
    if (isVisible && isUnread) {
      dispatch(queueReadMarker({conversationId, sequenceNumber}));
    }
  }, [conversationId, dispatch, isUnread, isVisible, sequenceNumber]);
}
