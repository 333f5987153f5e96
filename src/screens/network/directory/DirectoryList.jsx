import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import FilterChips from '../../../components/chips/FilterChips';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollContent from '../../../components/layout/ScrollContent';
import PagedList from '../../../components/lists/PagedList';
import PersonRow from '../../../components/lists/PersonRow';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useRefetchOnFocus} from '../../../hooks/useRefetchOnFocus';
import {useTagSpellings} from '../../../hooks/useTagSpellings';
import {
  useGetAccountQuery,
  useGetOrganizationQuery,
  useSearchDirectoryInfiniteQuery,
} from '../../../services/api';
import {formatTag} from '../../../utils/text';
import NoMatchesState from '../NoMatchesState';

export default function DirectoryList({query, onClearSearch}) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [interest, setInterest] = useState(null);
  const interestTags = useGetOrganizationQuery().data?.interestTags ?? [];
  const ownInterests = useTagSpellings(user.interests);
  const canBrowse = user.role !== 'attendee';
  const directoryQuery = useSearchDirectoryInfiniteQuery({query, interest}, {skip: !canBrowse});

  if (!canBrowse || directoryQuery.error?.code === 'membership_required') {
    return <JoinInvitation />;
  }

  const interests = [...new Set([...ownInterests, ...interestTags])];
  const options = [
    {value: null, label: 'All'},
    ...interests.map(value => ({value, label: formatTag(value)})),
  ];

  function resetFilters() {
    setInterest(null);
    onClearSearch();
  }

  return (
    <PagedList
      query={directoryQuery}
      header={
        <>
          {interests.length > 0 && (
            <FilterChips
              label="Interest"
              options={options}
              value={interest}
              onChange={setInterest}
            />
          )}
          {user.isMember && !user.directoryVisible && !query && (
            <Banner
              icon={EyeSlashIcon}
              message="You’re hidden from the directory."
              action={{label: 'Edit profile', onPress: () => navigation.navigate('EditProfile')}}
            />
          )}
        </>
      }
      renderItem={person => (
        <PersonRow
          person={person}
          chevron
          onPress={() => navigation.navigate('Profile', {userId: person.id})}
        />
      )}
      emptyState={
        query || interest ? (
          <NoMatchesState onReset={resetFilters} />
        ) : (
          <EmptyState
            icon={UserGroupIcon}
            title="No one is listed yet"
            message="Members appear here when they turn on directory visibility in their profile."
          />
        )
      }
    />
  );
}

function JoinInvitation() {
  const navigation = useNavigation();
  // Staff can grant the membership while the app is open, which changes the account's `role`.
  useRefetchOnFocus(useGetAccountQuery());

  return (
    <ScrollContent>
      <EmptyState
        icon={UserGroupIcon}
        title="The directory is for members"
        message="Join or renew to find colleagues by name, company and interest."
        action={{label: 'View membership', onPress: () => navigation.navigate('Membership')}}
      />
    </ScrollContent>
  );
}
