import Card from '../../components/Card';
import RowGroup from '../../components/RowGroup';
import RowSkeleton from '../../components/RowSkeleton';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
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
