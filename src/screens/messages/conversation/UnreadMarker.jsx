import {StyleSheet, View} from 'react-native';

import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';

export default function UnreadMarker() {
  const {colors} = useTheme();
  const rule = <View style={[styles.rule, {backgroundColor: colors.accent}]} />;

  return (
    <View style={styles.marker}>
      {rule}
      <Text variant="overline" color="warning">
        New messages
      </Text>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md},
  rule: {flex: 1, height: 1},
});
