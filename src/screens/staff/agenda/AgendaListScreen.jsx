import {useMemo} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import {useSearchText} from '../../../hooks/useSearchText';
import {useGetAgendaQuery} from '../../../services/api';

/**
 * A searchable list over the agenda of `eventId`. `selectItems(agenda, searchText)` returns its
 * items. `emptyState` holds the props of the EmptyState that shows without a search.
 */
export default function AgendaListScreen({
  eventId,
  title,
  createAction,
  emptyState,
  selectItems,
  renderItem,
}) {
  const agendaQuery = useGetAgendaQuery({eventId});
  const {text, setText, query} = useSearchText();
  const agenda = agendaQuery.currentData;
  // The server sends the complete agenda, so it is PagedList's only page.
  const data = useMemo(
    () => agenda && {pages: [{items: selectItems(agenda, query)}]},
    [agenda, query, selectItems],
  );

  return (
    <Screen
      overline={agenda?.event.title}
      title={title}
      headerRight={<IconButton icon={PlusIcon} {...createAction} />}
      headerContent={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={`Search ${title.toLowerCase()}`}
        />
      }>
      <PagedList
        query={{...agendaQuery, data}}
        renderItem={item => renderItem(item, agenda)}
        emptyState={
          query ? (
            <EmptyState
              icon={MagnifyingGlassIcon}
              title="No matches"
              message="Try other words."
              action={{label: 'Clear search', onPress: () => setText('')}}
            />
          ) : (
            <EmptyState action={createAction} {...emptyState} />
          )
        }
      />
    </Screen>
  );
}
