import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import EmptyState from '../../components/feedback/EmptyState';
import ErrorState from '../../components/feedback/ErrorState';
import SearchField from '../../components/inputs/SearchField';
import Screen from '../../components/layout/Screen';
import CardListItem from '../../components/lists/CardListItem';
import ListCell from '../../components/lists/ListCell';
import ListSkeleton from '../../components/skeletons/ListSkeleton';
import {useContentBottomInset} from '../../hooks/useContentBottomInset';
import {useSearchText} from '../../hooks/useSearchText';
import {spacing} from '../../theme';
import {isInaccessible} from '../../utils/errors';
import {searchTickets} from './searchTickets';
import TicketHolderRow from './TicketHolderRow';
import {useTicketList} from './useTicketList';

export default function FindByNameScreen({navigation, route}) {
  const {eventId} = route.params;
  const {list, error, refreshList} = useTicketList(eventId);
  const {text, setText, query} = useSearchText();
  const paddingBottom = useContentBottomInset();
  const tickets = useMemo(() => (list && query ? searchTickets(list, query) : []), [list, query]);

  function renderTicket({item, index}) {
    return (
      <CardListItem isFirst={index === 0} isLast={index === tickets.length - 1}>
        <TicketHolderRow key={item.id} event={list.event} ticket={item} />
      </CardListItem>
    );
  }

  function renderContent() {
    if (isInaccessible(error) || (error && !list)) {
      return <ErrorState error={error} onRetry={refreshList} />;
    }
    if (!list) {
      return <ListSkeleton />;
    }
    return (
      <FlashList
        data={tickets}
        keyExtractor={ticket => ticket.id}
        renderItem={renderTicket}
        CellRendererComponent={ListCell}
        ListEmptyComponent={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={query ? 'No ticket in that name' : 'Who’s at the door?'}
            message={
              query ? 'Try another spelling, or the buyer’s name.' : 'Type any part of their name.'
            }
            action={
              query && {
                label: 'Issue a ticket',
                onPress: () => navigation.navigate('StaffIssueTicket', {eventId, holderName: text}),
              }
            }
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{padding: spacing.lg, paddingBottom}}
      />
    );
  }

  return (
    <Screen
      overline={list?.event.title}
      title="Find by name"
      offlineMessage="Check-ins are saved for later"
      headerContent={
        <SearchField
          autoFocus
          placeholder="Search ticket holders"
          value={text}
          onChangeText={setText}
        />
      }>
      {renderContent()}
    </Screen>
  );
}
