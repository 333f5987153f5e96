import {TextInput} from 'react-native';

/** `fireEvent.changeText` with an ISO date or instant picks that value. */
export default function TestDatePicker({accessibilityLabel, value, onChange}) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}
