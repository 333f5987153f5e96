import Card from '../../components/layout/Card';
import Skeleton from '../../components/skeletons/Skeleton';
import SkeletonGroup from '../../components/skeletons/SkeletonGroup';

export default function PostSkeleton({cardCount, lineCount, ...groupProps}) {
  return (
    <SkeletonGroup {...groupProps}>
      {Array.from({length: cardCount}, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <Skeleton width={120} height={24} />
          <Skeleton width="70%" height={18} />
          {Array.from({length: lineCount}, (_line, lineIndex) => (
            <Skeleton key={lineIndex} />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
