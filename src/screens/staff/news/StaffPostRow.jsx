import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import PostRow, {POST_KINDS} from '../../../components/news/PostRow';
import {formatDateTime, formatRelativeTime} from '../../../utils/dates';
import {formatNumber, joinWithDot} from '../../../utils/text';

const STATUS_CHIPS = {
  draft: {label: 'Draft', tone: 'warning'},
  scheduled: {label: 'Scheduled', tone: 'accent', icon: ClockIcon},
  published: {label: 'Published', tone: 'success'},
};

/** @param {{post: import('../../../services/api/generated/schema').StaffPostSummary}} props */
export default function StaffPostRow({post, onPress}) {
  const {status, publishedAt, mailRecipientCount} = post;
  const formatPublicationTime = status === 'scheduled' ? formatDateTime : formatRelativeTime;

  return (
    <PostRow
      post={post}
      subtitle={joinWithDot(
        POST_KINDS[post.kind].label,
        publishedAt && formatPublicationTime(publishedAt),
      )}
      onPress={onPress}>
      <ChipRow>
        <Chip {...STATUS_CHIPS[status]} />
        {post.audience === 'members' && <Chip icon={LockClosedIcon} label="Members" />}
        {mailRecipientCount !== null && (
          <Chip icon={EnvelopeIcon} label={`Emailed to ${formatNumber(mailRecipientCount)}`} />
        )}
      </ChipRow>
    </PostRow>
  );
}
