import {useCallback, useState} from 'react';
import EnvelopeOpenIcon from 'react-native-heroicons/outline/EnvelopeOpenIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import IconButton from '../../components/buttons/IconButton';
import FilterChips from '../../components/chips/FilterChips';
import {showToast} from '../../components/feedback/toast';
import SearchField from '../../components/inputs/SearchField';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSearchText} from '../../hooks/useSearchText';
import {useUnreadMessageCount} from '../../hooks/useUnreadMessageCount';
import {useMarkAllConversationsReadMutation} from '../../services/api';
import ConversationRow from './ConversationRow';
import EmptyConversationList from './EmptyConversationList';
import {useConversationList} from './useConversationList';

const TYPE_OPTIONS = [
  {value: undefined, label: 'All'},
  {value: 'direct', label: 'Direct'},
  {value: 'group', label: 'Groups'},
  {value: 'event_room', label: 'Event rooms'},
];

export default function ConversationListScreen({navigation}) {
  const currentUserId = useCurrentUser().id;
  const [type, setType] = useState(undefined);
  const search = useSearchText();
  const conversationsQuery = useConversationList({type, query: search.query});

  const hasBadge = useUnreadMessageCount() > 0;
  const hasUnreadRow = conversationsQuery.data?.pages.some(page =>
    page.items.some(conversation => conversation.unreadCount > 0),
  );
  const [markAllConversationsRead] = useMarkAllConversationsReadMutation();
  const [markAllRead, isMarkingRead] = useAsyncAction(async () => {
    await markAllConversationsRead().unwrap();
    showToast({message: 'All messages marked as read'});
  });

  const openConversation = useCallback(
    conversationId => navigation.navigate('Conversation', {conversationId}),
    [navigation],
  );
  const renderRow = useCallback(
    conversation => (
      <ConversationRow
        conversation={conversation}
        currentUserId={currentUserId}
        onPress={openConversation}
      />
    ),
    [currentUserId, openConversation],
  );

  return (
    <Screen
      variant="large"
      title="Messages"
      headerRight={
        <>
          {(hasBadge || hasUnreadRow) && (
            <IconButton
              icon={EnvelopeOpenIcon}
              label="Mark all read"
              isBusy={isMarkingRead}
              onPress={markAllRead}
            />
          )}
          <IconButton
            icon={PencilSquareIcon}
            label="New message"
            onPress={() => navigation.navigate('NewMessage')}
          />
        </>
      }
      headerContent={
        <SearchField
          placeholder="Search conversations"
          value={search.text}
          onChangeText={search.setText}
        />
      }>
      <PagedList
        query={conversationsQuery}
        header={<FilterChips label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />}
        renderItem={renderRow}
        emptyState={
          <EmptyConversationList
            type={type}
            query={search.query}
            onClearSearch={() => search.setText('')}
          />
        }
      />
    </Screen>
  );
}
