import DetailSkeleton from '../../components/DetailSkeleton';
import PostArticle from '../../components/PostArticle';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import ShareButton from '../../components/ShareButton';
import {useGetPostQuery} from '../../services/api';

export default function PostDetailScreen({route}) {
  const {postId} = route.params;
  const postQuery = useGetPostQuery({postId});
  const title = postQuery.currentData?.title;

  return (
    <Screen
      title="News"
      headerRight={title && <ShareButton title={title} path={`/posts/${postId}/view`} />}>
      <QueryBoundary query={postQuery} skeleton={<DetailSkeleton />}>
        {post => (
          <ScrollContent onRefresh={postQuery.refetch}>
            <PostArticle post={post} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
