import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Divider from '../layout/Divider';
import Text from '../text/Text';

/** `rows` is an array of `{label, value, isEmphasized}`. */
export default function DetailTable({rows}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.table, {backgroundColor: colors.background}]}>
      {rows.map(({label, value, isEmphasized}, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <Text variant={isEmphasized ? 'label' : 'body'} style={styles.label}>
              {label}
            </Text>
            <Text selectable variant={isEmphasized ? 'heading' : 'body'} style={styles.value}>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radii.button},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingVertical: 10,
  },
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
