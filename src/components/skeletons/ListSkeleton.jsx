import RowGroup from '../lists/RowGroup';
import RowSkeleton from './RowSkeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({rowCount = 6, ...groupProps}) {
  return (
    <SkeletonGroup {...groupProps}>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
