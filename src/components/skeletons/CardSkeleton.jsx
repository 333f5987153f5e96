import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import ChipRow from '../chips/ChipRow';
import Card from '../layout/Card';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function CardSkeleton({cardCount = 3, ...groupProps}) {
  return (
    <SkeletonGroup {...groupProps}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={128} radius={0} color="border" />
          <View style={styles.body}>
            <Skeleton width="70%" height={18} />
            <ChipRow>
              <Skeleton width={80} height={24} />
              <Skeleton width={120} height={24} />
            </ChipRow>
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg},
});
