import Card from '../layout/Card';
import RowGroup from '../lists/RowGroup';
import RowSkeleton from './RowSkeleton';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function DetailSkeleton(groupProps) {
  return (
    <SkeletonGroup {...groupProps}>
      <Card>
        <Skeleton width="70%" height={22} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="45%" />
      </Card>
      <RowGroup>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </RowGroup>
    </SkeletonGroup>
  );
}
