import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import {formatDate} from '../utils/dates';
import Card from './Card';
import Chip from './Chip';
import ChipRow from './ChipRow';
import Divider from './Divider';
import Markdown from './Markdown';
import {POST_KINDS} from './PostRow';
import Text from './Text';

/** @param {{post: import('../services/api/generated/schema').PostDetail}} props */
export default function PostArticle({post}) {
  return (
    <Card>
      <ChipRow>
        <Chip {...POST_KINDS[post.kind]} />
        {post.audience === 'members' && (
          <Chip label="Members only" icon={LockClosedIcon} tone="warning" />
        )}
      </ChipRow>
      <Text variant="title" role="heading">
        {post.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {post.publishedAt ? formatDate(post.publishedAt) : 'Draft'}
      </Text>
      <Divider />
      <Markdown>{post.body}</Markdown>
    </Card>
  );
}
