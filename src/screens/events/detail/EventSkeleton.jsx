import {StyleSheet, View} from 'react-native';

import Screen from '../../../components/layout/Screen';
import RowGroup from '../../../components/lists/RowGroup';
import RowSkeleton from '../../../components/skeletons/RowSkeleton';
import Skeleton from '../../../components/skeletons/Skeleton';
import SkeletonGroup from '../../../components/skeletons/SkeletonGroup';
import {radii, spacing} from '../../../theme';

/** The loading screen, whose header has the height of the event's cover. */
export default function EventSkeleton() {
  return (
    <Screen
      headerContent={
        <View style={styles.titles}>
          <Skeleton width="30%" height={26} radius={radii.pill} color="headerControl" />
          <Skeleton width="80%" height={30} color="headerControl" />
        </View>
      }>
      <SkeletonGroup>
        <RowGroup>
          <RowSkeleton />
          <RowSkeleton />
        </RowGroup>
        <Skeleton color="border" />
        <Skeleton width="60%" color="border" />
        <Skeleton height={128} radius={radii.card} color="border" />
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: {gap: spacing.md, paddingTop: spacing.sm},
});
