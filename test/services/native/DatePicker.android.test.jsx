import './mockNativeLibraries';

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import DatePicker from '../../../src/services/native/DatePicker';

const PICKED_DAY = new Date('2027-03-19T00:00:00Z');
const PICKED_TIME = new Date('2027-03-19T15:30:00Z');

/** Answers each dialog from `datesByMode`, dismisses the others, and returns the `onChange` mock. */
async function runDialogs(mode, datesByMode) {
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockImplementation(dialog => {
    const date = datesByMode[dialog.mode];
    return date ? dialog.onValueChange({}, date) : dialog.onDismiss();
  });
  await new Promise(resolve => {
    render(
      <DatePicker
        mode={mode}
        value={new Date(0)}
        timeZone="Asia/Tokyo"
        onChange={onChange}
        onClose={resolve}
      />,
    );
  });
  return onChange;
}

test('date mode reports the result of the date dialog', async () => {
  const onChange = await runDialogs('date', {date: PICKED_DAY});

  expect(onChange).toHaveBeenCalledWith(PICKED_DAY);
});

test('datetime mode reports the result of the time dialog', async () => {
  const onChange = await runDialogs('datetime', {date: PICKED_DAY, time: PICKED_TIME});

  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});

test('the time dialog opens on the picked day in timeZone', async () => {
  await runDialogs('datetime', {date: PICKED_DAY, time: PICKED_TIME});

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    value: PICKED_DAY,
    timeZoneName: 'Asia/Tokyo',
  });
});

test('dismissing the time dialog changes nothing', async () => {
  const onChange = await runDialogs('datetime', {date: PICKED_DAY});

  expect(onChange).not.toHaveBeenCalled();
});
