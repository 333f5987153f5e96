import {StyleSheet, View} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import {spacing} from '../../theme';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';

/** Chooses a quantity from 1 to `max`. */
export default function Stepper({value, max, onChange}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        label="Decrease quantity"
        variant="muted"
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={PlusIcon}
        label="Increase quantity"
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
