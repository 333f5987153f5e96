import {useState} from 'react';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import IconButton from '../../../components/buttons/IconButton';
import FilterChips from '../../../components/chips/FilterChips';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import PagedList from '../../../components/lists/PagedList';
import {useGetOrganizationQuery, useListStaffPostsInfiniteQuery} from '../../../services/api';
import StaffPostRow from './StaffPostRow';

const STATUS_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'draft', label: 'Drafts'},
  {value: 'scheduled', label: 'Scheduled'},
  {value: 'published', label: 'Published'},
];
const EMPTY_TITLES = {
  draft: 'No drafts',
  scheduled: 'Nothing scheduled',
  published: 'Nothing published',
};

export default function StaffNewsScreen({navigation}) {
  const [status, setStatus] = useState(null);
  const postsQuery = useListStaffPostsInfiniteQuery({status});
  const {data: organization} = useGetOrganizationQuery();

  function openEditor(postId) {
    navigation.navigate('PostEditor', {postId});
  }

  return (
    <Screen
      title="News"
      headerRight={<IconButton icon={PlusIcon} label="New post" onPress={() => openEditor()} />}>
      <PagedList
        query={postsQuery}
        header={
          <FilterChips
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={post => (
          <StaffPostRow
            post={post}
            timeZone={organization?.timezone}
            onPress={() => openEditor(post.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={NewspaperIcon}
            title={EMPTY_TITLES[status] ?? 'No posts yet'}
            message="Write an announcement or a newsletter, and publish it now or later."
            action={{label: 'Write a post', icon: PencilSquareIcon, onPress: () => openEditor()}}
          />
        }
      />
    </Screen>
  );
}
