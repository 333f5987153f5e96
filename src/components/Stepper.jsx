import {StyleSheet, View} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import {spacing} from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** `label` names the quantity for screen readers: "Increase quantity". */
export default function Stepper({label = 'quantity', value, min = 1, max = Infinity, onChange}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        variant="muted"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        variant="muted"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: spacing.xxxl, textAlign: 'center'},
});
