import {useState} from 'react';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';

import FilterChips from '../../components/chips/FilterChips';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import {useListPostsInfiniteQuery} from '../../services/api';
import PostCard from './PostCard';
import PostSkeleton from './PostSkeleton';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  {value: 'announcement', label: 'Announcements'},
  {value: 'newsletter', label: 'Newsletters'},
];
const EMPTY_TITLES = {announcement: 'No announcements yet', newsletter: 'No newsletters yet'};

export default function NewsListScreen({navigation}) {
  const [kind, setKind] = useState(null);
  const postsQuery = useListPostsInfiniteQuery({kind});

  return (
    <Screen title="News">
      <PagedList
        query={postsQuery}
        variant="cards"
        skeleton={<PostSkeleton cardCount={4} lineCount={2} isInline />}
        header={<FilterChips label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
        renderItem={post => (
          <PostCard
            post={post}
            onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
          />
        )}
        emptyState={
          <EmptyState
            icon={NewspaperIcon}
            title={EMPTY_TITLES[kind] ?? 'No news yet'}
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
