import {useNavigation} from '@react-navigation/native';

import Section from '../../components/layout/Section';
import RowGroup from '../../components/lists/RowGroup';
import PostRow from '../../components/news/PostRow';

/** @param {{posts: import('../../services/api/generated/schema').PostSummary[]}} props */
export default function Announcements({posts}) {
  const navigation = useNavigation();

  return (
    <Section
      title="Announcements"
      action={{label: 'All news', onPress: () => navigation.navigate('NewsList')}}>
      <RowGroup>
        {posts.map(post => (
          <PostRow
            key={post.id}
            post={post}
            onPress={() => navigation.navigate('PostDetail', {postId: post.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
