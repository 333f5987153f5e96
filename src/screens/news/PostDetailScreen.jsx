import ShareButton from '../../components/buttons/ShareButton';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PostArticle from '../../components/news/PostArticle';
import {useGetPostQuery} from '../../services/api';
import {hasBlockingError} from '../../utils/errors';
import PostSkeleton from './PostSkeleton';

export default function PostDetailScreen({route}) {
  const {postId} = route.params;
  const postQuery = useGetPostQuery({postId});
  const title = hasBlockingError(postQuery) ? null : postQuery.currentData?.title;

  return (
    <Screen
      title="News"
      headerRight={title && <ShareButton title={title} path={`/posts/${postId}/view`} />}>
      <QueryBoundary query={postQuery} skeleton={<PostSkeleton cardCount={1} lineCount={10} />}>
        {post => (
          <ScrollContent onRefresh={postQuery.refetch}>
            <PostArticle post={post} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
