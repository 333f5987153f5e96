import {useState} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/inputs/SearchField';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import CardSkeleton from '../../../components/skeletons/CardSkeleton';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useSearchText} from '../../../hooks/useSearchText';
import {useTagSpellings} from '../../../hooks/useTagSpellings';
import {useGetEventTagsQuery, useListEventsInfiniteQuery} from '../../../services/api';
import {formatTag} from '../../../utils/text';
import EventCard from './EventCard';

const ALL_TAGS_OPTION = {value: null, label: 'All'};

const renderEventCard = event => <EventCard event={event} />;

/** A screen with the events of `period`, a search field and tag filters. */
export default function EventBrowser({period, searchPlaceholder, emptyState, ...screenProps}) {
  const {text, setText, query} = useSearchText();
  const [selectedTag, setSelectedTag] = useState(null);

  const tagsQuery = useGetEventTagsQuery({period});
  useRefetchOnFocus(tagsQuery);
  const tags = tagsQuery.data?.tags ?? [];
  const tag = tags.includes(selectedTag) ? selectedTag : null;
  const spellings = useTagSpellings(tags);
  const tagOptions = [
    ALL_TAGS_OPTION,
    ...spellings.map(value => ({value, label: formatTag(value)})),
  ];
  const eventsQuery = useListEventsInfiniteQuery({period, query, tag});

  function clearFilters() {
    setText('');
    setSelectedTag(null);
  }

  const noMatchesState = (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No matching events"
      message="Try another word or topic."
      action={{label: 'Show all events', onPress: clearFilters}}
    />
  );

  return (
    <Screen
      headerContent={
        <SearchField placeholder={searchPlaceholder} value={text} onChangeText={setText} />
      }
      {...screenProps}>
      <PagedList
        variant="cards"
        query={eventsQuery}
        header={
          tags.length > 0 && (
            <FilterChips label="Topic" options={tagOptions} value={tag} onChange={setSelectedTag} />
          )
        }
        renderItem={renderEventCard}
        skeleton={<CardSkeleton isInline />}
        emptyState={query || tag ? noMatchesState : emptyState}
      />
    </Screen>
  );
}
