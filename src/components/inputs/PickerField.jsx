import {Keyboard, StyleSheet} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';

import {spacing} from '../../theme';
import Touchable from '../buttons/Touchable';
import Icon from '../graphics/Icon';
import Text from '../text/Text';
import Field from './Field';
import FieldFrame from './FieldFrame';

/** A field that shows `valueText` and opens a picker when pressed. */
export default function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  icon = ChevronDownIcon,
  error,
  hint,
  disabled,
  onPress,
  style,
}) {
  const displayText = valueText || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable aria-label={`${label}, ${displayText}`} disabled={disabled} onPress={handlePress}>
        <FieldFrame hasError={Boolean(error)} style={styles.frame}>
          <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
            {displayText}
          </Text>
          <Icon icon={icon} size={18} color="textSecondary" />
        </FieldFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md},
  value: {flex: 1},
});
