import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/lists/PagedList';
import {useContactList} from '../../../hooks/useContactList';
import {useGetContactOverviewQuery} from '../../../services/api';
import {formatTag} from '../../../utils/text';
import NoMatchesState from '../NoMatchesState';
import AllContactsHeading from './AllContactsHeading';
import ContactRow from './ContactRow';
import FollowUpSection from './FollowUpSection';
import QueuedScansBanner from './QueuedScansBanner';

const NO_FILTER = {value: null, label: 'All', params: {}};
const EMPTY_OVERVIEW = {contactCount: 0, tags: [], events: []};

function buildFilters({events, tags}) {
  return [
    NO_FILTER,
    ...tags.map(tag => ({value: `tag:${tag}`, label: formatTag(tag), params: {tag}})),
    ...events.map(({id, title}) => ({value: id, label: `Met at ${title}`, params: {eventId: id}})),
  ];
}

export default function ContactList({query, onClearSearch, onBrowseDirectory}) {
  const navigation = useNavigation();
  const [filterValue, setFilterValue] = useState(null);
  const overviewQuery = useGetContactOverviewQuery();

  const overview = overviewQuery.data ?? EMPTY_OVERVIEW;
  const filters = buildFilters(overview);
  // The selected tag disappears when its last contact loses it.
  const filter = filters.find(({value}) => value === filterValue) ?? NO_FILTER;
  const connectionsQuery = useContactList({query, ...filter.params});
  const refetch = () => Promise.all([connectionsQuery.refetch(), overviewQuery.refetch()]);

  function resetFilters() {
    setFilterValue(null);
    onClearSearch();
  }

  return (
    <PagedList
      query={{...connectionsQuery, refetch}}
      header={
        <>
          <QueuedScansBanner />
          {!query && <FollowUpSection />}
          {!query && overview.contactCount > 0 && (
            <AllContactsHeading count={overview.contactCount} />
          )}
          {filters.length > 1 && (
            <FilterChips
              label="Tag or event"
              options={filters}
              value={filter.value}
              onChange={setFilterValue}
            />
          )}
        </>
      }
      renderItem={connection => <ContactRow connection={connection} />}
      emptyState={
        query || filter !== NO_FILTER ? (
          <NoMatchesState onReset={resetFilters} />
        ) : (
          <EmptyState
            icon={UserGroupIcon}
            title="No contacts yet"
            message="Scan the card of someone you meet, and keep your notes about them here."
            action={{label: 'Scan your first card', onPress: () => navigation.navigate('ScanCard')}}
            secondaryAction={{label: 'Browse the directory', onPress: onBrowseDirectory}}
          />
        )
      }
    />
  );
}
