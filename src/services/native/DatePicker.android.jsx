import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

/** Resolves with the picked Date, or null if the dialog is dismissed. */
function openDialog(options) {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

// Android has no combined dialog, so `datetime` asks for the date and then the time.
async function pickDate({mode, value, timeZone, minimumDate}) {
  const date = await openDialog({mode: 'date', value, minimumDate, timeZoneName: timeZone});
  if (!date || mode === 'date') {
    return date;
  }
  return openDialog({mode: 'time', value: date, timeZoneName: timeZone});
}

/** @param {import('../types').DatePickerProps} props */
export default function DatePicker({mode, value, timeZone, minimumDate, onChange, onClose}) {
  const openDialogs = useEffectEvent(async () => {
    const date = await pickDate({mode, value, timeZone, minimumDate});
    if (date) {
      onChange(date);
    }
    onClose();
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}
