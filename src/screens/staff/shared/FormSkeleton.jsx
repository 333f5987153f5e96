import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Skeleton from '../../../components/Skeleton';
import SkeletonGroup from '../../../components/SkeletonGroup';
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
