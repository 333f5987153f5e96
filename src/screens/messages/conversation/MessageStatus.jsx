import {StyleSheet, View} from 'react-native';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import {useDispatch} from 'react-redux';

import Touchable from '../../../components/buttons/Touchable';
import Icon from '../../../components/graphics/Icon';
import Text from '../../../components/text/Text';
import {retryEntry} from '../../../store/outboxSlice';
import {fonts, spacing} from '../../../theme';
import {formatShortTimestamp} from '../../../utils/dates';

const STATUSES = {
  queued: {icon: ClockIcon, label: 'Queued'},
  sending: {icon: ArrowUpIcon, label: 'Sending…'},
  failed: {icon: ExclamationCircleIcon, label: 'Not sent · Tap to retry', color: 'danger'},
  sent: {icon: CheckIcon, label: 'Sent'},
  read: {icon: CheckIcon, label: 'Read'},
};
const RETRY_HIT_SLOP = 14;

export default function MessageStatus({message, status, readAt}) {
  const dispatch = useDispatch();
  const {icon, label, color = 'textSecondary'} = STATUSES[status];

  const content = (
    <View style={styles.status}>
      <Icon icon={icon} size={14} color={color} />
      <Text variant="chip" color={color} style={styles.label}>
        {readAt ? `${label} ${formatShortTimestamp(readAt)}` : label}
      </Text>
    </View>
  );

  return status === 'failed' ? (
    <Touchable
      hitSlop={RETRY_HIT_SLOP}
      onPress={() => dispatch(retryEntry(message.clientMessageId))}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs},
  label: {flexShrink: 1, fontFamily: fonts.medium},
});
