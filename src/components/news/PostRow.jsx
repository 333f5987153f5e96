import {formatRelativeTime} from '../../utils/dates';
import ListRow from '../lists/ListRow';
import {POST_KINDS} from './postKinds';

/** @param {{post: import('../../services/api/generated/schema').PostSummary}} props */
export default function PostRow({post, ...rowProps}) {
  return (
    <ListRow
      icon={POST_KINDS[post.kind].icon}
      title={post.title}
      subtitle={post.publishedAt && formatRelativeTime(post.publishedAt)}
      {...rowProps}
    />
  );
}
