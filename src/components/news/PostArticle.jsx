import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import {formatDate} from '../../utils/dates';
import Chip from '../chips/Chip';
import ChipRow from '../chips/ChipRow';
import Card from '../layout/Card';
import Divider from '../layout/Divider';
import Markdown from '../text/Markdown';
import Text from '../text/Text';
import {POST_KINDS} from './PostRow';

/** @param {{post: import('../../services/api/generated/schema').PostDetail}} props */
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
