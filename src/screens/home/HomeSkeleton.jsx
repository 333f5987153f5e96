import Card from '../../components/layout/Card';
import ScrollContent from '../../components/layout/ScrollContent';
import RowGroup from '../../components/lists/RowGroup';
import RowSkeleton from '../../components/skeletons/RowSkeleton';
import Skeleton from '../../components/skeletons/Skeleton';
import SkeletonGroup from '../../components/skeletons/SkeletonGroup';
import {radii, sizes} from '../../theme';

/** The first card stays opaque while its content pulses, because it overlaps the header. */
export default function HomeSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <Card>
        <SkeletonGroup isInline>
          <Skeleton width="35%" />
          <Skeleton height={54} radius={radii.button} />
          <Skeleton height={sizes.touchTarget} radius={radii.field} />
        </SkeletonGroup>
      </Card>
      <RowGroup>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </RowGroup>
    </ScrollContent>
  );
}
