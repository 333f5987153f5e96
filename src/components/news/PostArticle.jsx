import {formatDate} from '../../utils/dates';
import Card from '../layout/Card';
import Markdown from '../text/Markdown';
import Text from '../text/Text';
import PostMetadata from './PostMetadata';

/** @param {{post: import('../../services/api/generated/schema').PostDetail}} props */
export default function PostArticle({post}) {
  return (
    <Card>
      <PostMetadata
        post={post}
        dateLabel={post.publishedAt ? formatDate(post.publishedAt) : 'Draft'}
      />
      <Text variant="display" role="heading">
        {post.title}
      </Text>
      <Markdown>{post.body}</Markdown>
    </Card>
  );
}
