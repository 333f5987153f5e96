import Field from '../../../components/inputs/Field';
import Card from '../../../components/layout/Card';
import Skeleton from '../../../components/skeletons/Skeleton';
import SkeletonGroup from '../../../components/skeletons/SkeletonGroup';
import {radii, sizes} from '../../../theme';

const LABEL_WIDTHS = ['25%', '40%', '30%', '35%'];

export default function FormSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        {LABEL_WIDTHS.map(width => (
          <Field key={width}>
            <Skeleton width={width} height={14} />
            <Skeleton height={sizes.field} radius={radii.field} />
          </Field>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
