import {StyleSheet} from 'react-native';

import Skeleton from '../../../components/skeletons/Skeleton';
import SkeletonGroup from '../../../components/skeletons/SkeletonGroup';
import {useContentBottomInset} from '../../../hooks/useContentBottomInset';
import {radii} from '../../../theme';

const BUBBLES = [
  {width: '70%', height: 62},
  {width: '55%', height: 41, isOwn: true},
  {width: '45%', height: 41},
  {width: '65%', height: 62, isOwn: true},
];

export default function MessageSkeleton() {
  const paddingBottom = useContentBottomInset();

  return (
    <SkeletonGroup style={[styles.group, {paddingBottom}]}>
      {BUBBLES.map(({isOwn, ...size}) => (
        <Skeleton
          key={size.width}
          {...size}
          radius={radii.card}
          color="border"
          style={isOwn && styles.own}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {flex: 1, justifyContent: 'flex-end'},
  own: {alignSelf: 'flex-end'},
});
