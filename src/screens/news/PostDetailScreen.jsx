import ShareButton from '../../components/buttons/ShareButton';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PostArticle from '../../components/news/PostArticle';
import DetailSkeleton from '../../components/skeletons/DetailSkeleton';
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
