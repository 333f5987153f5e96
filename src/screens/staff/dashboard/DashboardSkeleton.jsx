import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonGroup from '../../../components/SkeletonGroup';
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
