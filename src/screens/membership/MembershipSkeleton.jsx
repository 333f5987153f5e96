import RowGroup from '../../components/lists/RowGroup';
import RowSkeleton from '../../components/skeletons/RowSkeleton';
import Skeleton from '../../components/skeletons/Skeleton';
import SkeletonGroup from '../../components/skeletons/SkeletonGroup';
import {radii} from '../../theme';

export default function MembershipSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={212} radius={radii.card} color="border" />
      <RowGroup>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </RowGroup>
    </SkeletonGroup>
  );
}
