import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';

import IconButton from '../../../components/buttons/IconButton';
import {shadows, spacing} from '../../../theme';

/** Counts the messages that arrive while it is mounted, because they show no alert or other badge. */
export default function LatestMessageButton({rows, onPress}) {
  const incomingNumbers = rows.filter(row => !row.isOwn).map(row => row.message.sequenceNumber);
  const [initialNumber] = useState(incomingNumbers.at(-1) ?? 0);

  return (
    <IconButton
      variant="muted"
      icon={ChevronDownIcon}
      label="Go to latest message"
      badgeCount={incomingNumbers.filter(number => number > initialNumber).length}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
});
