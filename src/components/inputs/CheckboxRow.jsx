import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import Touchable from '../buttons/Touchable';
import Text from '../text/Text';
import SelectionMark from './SelectionMark';

/** Has no horizontal padding, for use among form fields. */
export default function CheckboxRow({title, subtitle, value, onChange, disabled}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <SelectionMark shape="square" isSelected={value} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
