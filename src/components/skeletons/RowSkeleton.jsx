import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../theme';
import Skeleton from './Skeleton';

export default function RowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={44} height={44} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="85%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm},
});
