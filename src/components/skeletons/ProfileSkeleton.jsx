import {StyleSheet} from 'react-native';

import {radii, spacing} from '../../theme';
import Card from '../layout/Card';
import RowGroup from '../lists/RowGroup';
import RowSkeleton from './RowSkeleton';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ProfileSkeleton(groupProps) {
  return (
    <SkeletonGroup {...groupProps}>
      <Card style={styles.summary}>
        <Skeleton width={88} height={88} radius={radii.pill} />
        <Skeleton width="50%" height={22} />
        <Skeleton width="70%" />
      </Card>
      <RowGroup>
        <RowSkeleton />
        <RowSkeleton />
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', paddingVertical: spacing.xxl},
});
