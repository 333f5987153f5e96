import {StyleSheet} from 'react-native';

import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';

/** One figure, with an optional Chip made from the props `chip`. Put two in a ButtonRow. */
export default function StatTile({label, value, valueVariant = 'display', chip, onPress}) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={valueVariant}>{value}</Text>
      {chip && <Chip {...chip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: spacing.xs},
});
