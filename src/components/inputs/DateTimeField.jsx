import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';

import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {
  formatCalendarDate,
  formatDate,
  formatTime,
  formatTimeZoneSuffix,
  getDayKey,
  getDeviceTimeZone,
  HOUR_MS,
} from '../../utils/dates';
import TextButton from '../buttons/TextButton';
import PickerField from './PickerField';

// A calendar date has no time zone, so it is picked as midnight UTC.
const DATE_MODE = {
  placeholder: 'Choose a date',
  formatValue: formatCalendarDate,
  getDefaultValue: timeZone => getDayKey(Date.now(), timeZone),
  getPickerTimeZone: () => 'UTC',
  serializeDate: date => getDayKey(date, 'UTC'),
};

const DATE_TIME_MODE = {
  placeholder: 'Choose a date and time',
  formatValue: (value, timeZone) =>
    `${formatDate(value, timeZone)}, ${formatTime(value, timeZone)}${formatTimeZoneSuffix(value, timeZone)}`,
  getDefaultValue: () => Math.ceil(Date.now() / HOUR_MS) * HOUR_MS,
  getPickerTimeZone: timeZone => timeZone || getDeviceTimeZone(),
  serializeDate: date => date.toISOString(),
};

/**
 * `value` and `minimum` are 'YYYY-MM-DD' in `date` mode, and ISO instants in `datetime` mode, which
 * displays and picks them in `timeZone`. It opens no Modal, so it works inside a BottomSheet. Other
 * props go to PickerField.
 */
export default function DateTimeField({
  label,
  mode = 'datetime',
  value,
  timeZone,
  minimum,
  isClearable = false,
  onChange,
  style,
  ...fieldProps
}) {
  const {DatePicker} = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const {placeholder, formatValue, getDefaultValue, getPickerTimeZone, serializeDate} =
    mode === 'date' ? DATE_MODE : DATE_TIME_MODE;
  const minimumDate = minimum ? new Date(minimum) : undefined;
  const date = new Date(value || getDefaultValue(timeZone));

  function clearValue() {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <View style={style}>
      <PickerField
        label={label}
        valueText={value && formatValue(value, timeZone)}
        placeholder={placeholder}
        icon={isOpen ? ChevronUpIcon : CalendarDaysIcon}
        onPress={() => setIsOpen(!isOpen)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          accessibilityLabel={`${label} picker`}
          mode={mode}
          value={minimumDate && minimumDate > date ? minimumDate : date}
          timeZone={getPickerTimeZone(timeZone)}
          minimumDate={minimumDate}
          onChange={pickedDate => onChange(serializeDate(pickedDate))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isClearable && Boolean(value) && (
        <TextButton
          label="Clear"
          aria-label={`Clear ${label}`}
          size="compact"
          onPress={clearValue}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: {alignSelf: 'flex-end', marginBottom: -spacing.sm},
});
