import {StyleSheet, View} from 'react-native';

import Chip from '../../../components/chips/Chip';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';

/** Two `tiles` of `{label, value, chip?, onPress?}`, which stack if their text needs the width. */
export default function StatTileRow({tiles, valueVariant = 'display'}) {
  return (
    <View style={styles.row}>
      {tiles.map(({label, value, chip, onPress}) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant={valueVariant}>{value}</Text>
          {chip && <Chip {...chip} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  tile: {minWidth: '47.9%', maxWidth: '100%', flexGrow: 1, gap: spacing.xs},
});
