import DateTimePicker from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';

/** @param {import('../types').DatePickerProps} props */
export default function DatePicker({
  accessibilityLabel,
  mode,
  value,
  timeZone,
  minimumDate,
  onChange,
}) {
  const reportInitialValue = useEffectEvent(() => onChange(value));

  // The spinner has no confirm button, so the value that it first displays counts as picked.
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      mode={mode}
      value={value}
      timeZoneName={timeZone}
      minimumDate={minimumDate}
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center', maxWidth: '100%'},
});
