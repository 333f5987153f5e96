import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import {POST_KINDS} from '../../../components/news/postKinds';
import PostRow from '../../../components/news/PostRow';
import {formatRelativeTime} from '../../../utils/dates';
import {formatEventInstant} from '../../../utils/events';
import {formatNumber, joinWithDot} from '../../../utils/text';

const STATUS_CHIPS = {
  draft: {label: 'Draft', tone: 'warning'},
  scheduled: {label: 'Scheduled', tone: 'accent', icon: ClockIcon},
  published: {label: 'Published', tone: 'success'},
};

function formatPublicationTime({status, publishedAt}, timeZone) {
  return status === 'scheduled'
    ? formatEventInstant(publishedAt, {timezone: timeZone})
    : formatRelativeTime(publishedAt);
}

/** @param {{post: import('../../../services/api/generated/schema').StaffPostSummary}} props */
export default function StaffPostRow({post, timeZone, onPress}) {
  const {status, publishedAt, mailRecipientCount} = post;

  return (
    <PostRow
      post={post}
      subtitle={joinWithDot(
        POST_KINDS[post.kind].label,
        publishedAt && formatPublicationTime(post, timeZone),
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
