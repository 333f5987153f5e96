import {useState} from 'react';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';

import FilterChips from '../../components/chips/FilterChips';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import PostRow from '../../components/news/PostRow';
import {useListPostsInfiniteQuery} from '../../services/api';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'announcement', label: 'Announcements'},
  {value: 'newsletter', label: 'Newsletters'},
];

export default function NewsListScreen({navigation}) {
  const [kind, setKind] = useState(null);
  const postsQuery = useListPostsInfiniteQuery({kind});

  return (
    <Screen title="News">
      <PagedList
        query={postsQuery}
        header={<FilterChips label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
        renderItem={post => (
          <PostRow
            post={post}
            onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
          />
        )}
        emptyState={
          <EmptyState
            icon={NewspaperIcon}
            title="No news yet"
            message="Announcements and newsletters appear here when they’re published."
            action={{
              label: 'Browse events',
              onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
            }}
          />
        }
      />
    </Screen>
  );
}
