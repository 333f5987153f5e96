import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';

import {formatRelativeTime} from '../../utils/dates';
import ListRow from '../lists/ListRow';

export const POST_KINDS = {
  announcement: {label: 'Announcement', icon: MegaphoneIcon},
  newsletter: {label: 'Newsletter', icon: NewspaperIcon},
};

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
