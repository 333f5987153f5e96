import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {formatNumber} from '../../utils/text';
import TextButton from '../buttons/TextButton';
import Text from '../text/Text';

/** `action` is `{label, onPress}`. Without `children` this is a heading for a list. */
export default function Section({title, action, count, children}) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {typeof count === 'number' && (
          <Text variant="captionStrong" color="textSecondary">
            {formatNumber(count)}
          </Text>
        )}
        {action && (
          <TextButton size="compact" color="textSecondary" style={styles.action} {...action} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  header: {
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // With `flexShrink`, Yoga would give the title a flex basis of 0, and the action would never wrap.
  title: {flexGrow: 1, maxWidth: '100%'},
  // The negative margin keeps the 44-point touch target from increasing the header's height.
  action: {marginVertical: -spacing.sm},
});
