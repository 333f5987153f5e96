import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const INPUTS_BY_MODE = {
  date: {type: 'date', format: 'YYYY-MM-DD'},
  datetime: {type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm'},
};

export default function DatePicker({
  accessibilityLabel,
  mode,
  value,
  timeZone,
  minimumDate,
  onChange,
}) {
  const {type, format} = INPUTS_BY_MODE[mode];
  const formatDate = date => dayjs(date).tz(timeZone).format(format);

  function handleChange({target}) {
    if (target.value) {
      onChange(dayjs.tz(target.value, timeZone).toDate());
    }
  }

  return (
    <input
      className="date-input"
      type={type}
      aria-label={accessibilityLabel}
      defaultValue={formatDate(value)}
      min={minimumDate && formatDate(minimumDate)}
      onChange={handleChange}
    />
  );
}
