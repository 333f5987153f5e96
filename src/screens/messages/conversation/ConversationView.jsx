import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import Screen from '../../../components/layout/Screen';
import {useGetConversationQuery} from '../../../services/api';
import {selectListedConversation} from '../../../services/chat/conversationCache';
import {deleteHistory} from '../../../services/chat/historyStorage';
import {isInaccessible} from '../../../utils/errors';
import Composer from './Composer';
import ConversationHeader from './ConversationHeader';
import ConversationMessages from './ConversationMessages';
import ConversationPlaceholder from './ConversationPlaceholder';
import SendRestrictionNotice from './SendRestrictionNotice';
import {useMessageSync} from './useMessageSync';

export default function ConversationView({conversationId}) {
  const dispatch = useDispatch();
  const {currentData: detail, error, refetch} = useGetConversationQuery({conversationId});
  const summary = useSelector(state =>
    selectListedConversation(state, ({id}) => id === conversationId),
  );
  // The summary paints the screen at once, and frames keep it newer than a stored detail.
  const conversation = summary ? {...detail, ...summary} : detail;
  const sync = useMessageSync(conversationId);
  const hasLostAccess = isInaccessible(error);

  useEffect(() => {
    if (hasLostAccess) {
      dispatch(deleteHistory(conversationId));
    }
  }, [conversationId, dispatch, hasLostAccess]);

  if (hasLostAccess || !conversation) {
    return <ConversationPlaceholder error={error} onRetry={refetch} />;
  }
  return (
    <Screen
      header={<ConversationHeader conversation={conversation} />}
      offlineMessage="Messages will send later"
      footer={
        conversation.sendRestriction ? (
          <SendRestrictionNotice conversation={conversation} />
        ) : (
          <Composer conversationId={conversationId} />
        )
      }>
      <ConversationMessages conversation={conversation} sync={sync} />
    </Screen>
  );
}
