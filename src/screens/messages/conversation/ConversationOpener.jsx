import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsOnline} from '../../../hooks/useIsOnline';
import {api, useOpenConversationMutation} from '../../../services/api';
import {selectListedConversation} from '../../../services/chat/conversationCache';
import ConversationPlaceholder from './ConversationPlaceholder';

/** Finds or creates the conversation with `userId` or of `eventId`, and puts its id in the route. */
export default function ConversationOpener({userId, eventId}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openConversation, {data: conversation, error}] = useOpenConversationMutation();
  const isMatch = item => (userId ? item.peer?.id === userId : item.eventId === eventId);
  const listedId = useSelector(state => selectListedConversation(state, isMatch)?.id);

  const requestConversation = useCallback(() => {
    const conversationRequest = userId
      ? {type: 'direct', memberIds: [userId]}
      : {type: 'event_room', eventId};
    openConversation({conversationRequest});
  }, [eventId, openConversation, userId]);

  // `isOnline` repeats the request when the connection returns.
  useEffect(() => {
    if (listedId) {
      navigation.replaceParams({conversationId: listedId});
    } else {
      requestConversation();
    }
  }, [isOnline, listedId, navigation, requestConversation]);

  useEffect(() => {
    if (conversation) {
      const arg = {conversationId: conversation.id};
      dispatch(
        api.util.upsertQueryEntries([{endpointName: 'getConversation', arg, value: conversation}]),
      );
      navigation.replaceParams(arg);
    }
  }, [conversation, dispatch, navigation]);

  return <ConversationPlaceholder error={error} onRetry={requestConversation} />;
}
