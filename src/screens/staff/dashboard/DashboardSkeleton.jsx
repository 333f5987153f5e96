import ButtonRow from '../../../components/buttons/ButtonRow';
import Card from '../../../components/layout/Card';
import Skeleton from '../../../components/skeletons/Skeleton';
import SkeletonGroup from '../../../components/skeletons/SkeletonGroup';
import {radii} from '../../../theme';

export default function DashboardSkeleton() {
  return (
    <SkeletonGroup isInline>
      <ButtonRow>
        <FigureSkeleton height={46} />
        <FigureSkeleton height={46} />
      </ButtonRow>
      <FigureSkeleton height={120} />
    </SkeletonGroup>
  );
}

function FigureSkeleton({height}) {
  return (
    <Card>
      <Skeleton width={96} height={14} />
      <Skeleton height={height} radius={radii.field} />
    </Card>
  );
}
