import {StyleSheet} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import {spacing} from '../../theme';
import Chip from '../chips/Chip';
import ChipRow from '../chips/ChipRow';
import Text from '../text/Text';
import {POST_KINDS} from './postKinds';

/** @param {{post: import('../../services/api/generated/schema').PostSummary}} props */
export default function PostMetadata({post, dateLabel}) {
  return (
    <ChipRow>
      <Chip {...POST_KINDS[post.kind]} />
      {post.audience === 'members' && <Chip label="Members" icon={LockClosedIcon} tone="warning" />}
      <Text variant="caption" color="textSecondary" style={styles.date}>
        {dateLabel}
      </Text>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  date: {marginLeft: spacing.xs},
});
