import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Divider from '../layout/Divider';
import Text from '../text/Text';

/** `rows` is an array of `{label, value, isEmphasized}`. */
export default function DetailTable({rows}) {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.table, {backgroundColor: colors.background}]}>
      {rows.map(({label, value, isEmphasized}, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View style={[styles.row, !isTextLarge && styles.columns]}>
            <Text
              variant={isEmphasized ? 'label' : 'body'}
              color={isEmphasized ? 'text' : 'textSecondary'}
              style={!isTextLarge && styles.label}>
              {label}
            </Text>
            <Text
              selectable
              variant={isEmphasized ? 'heading' : 'body'}
              style={!isTextLarge && styles.value}>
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
  row: {paddingVertical: 10},
  columns: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  label: {maxWidth: '60%'},
  value: {flex: 1, textAlign: 'right'},
});
