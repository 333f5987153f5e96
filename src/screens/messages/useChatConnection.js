import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {api} from '../../services/api';
import {startChat} from '../../services/chat/startChat';
import {selectToken} from '../../store/sessionSlice';

/** Keeps the socket open, and the conversation list cached, while a user is signed in. */
export function useChatConnection() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);

  useEffect(() => dispatch(startChat(token)), [dispatch, token]);
  api.endpoints.listConversations.useInfiniteQuerySubscription({});
}
