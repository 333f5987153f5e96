import Skeleton from '../../../components/skeletons/Skeleton';
import SkeletonGroup from '../../../components/skeletons/SkeletonGroup';
import {radii} from '../../../theme';

const PAGE_COUNT = 3;

export default function PageSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({length: PAGE_COUNT}, (_, index) => (
        <Skeleton key={index} height={200} radius={radii.field} color="border" />
      ))}
    </SkeletonGroup>
  );
}
