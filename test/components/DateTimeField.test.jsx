import {fireEvent, screen} from '@testing-library/react-native';

import DateTimeField from '../../src/components/inputs/DateTimeField';
import {renderComponent} from './renderComponent';

async function renderField(props) {
  const onChange = jest.fn();
  await renderComponent(<DateTimeField label="Starts" onChange={onChange} {...props} />);
  return onChange;
}

function openPicker() {
  fireEvent.press(screen.getByRole('button', {name: /^Starts/}));
  return screen.getByLabelText('Starts picker');
}

test('displays an instant in timeZone', async () => {
  await renderField({value: '2027-03-18T23:30:00Z', timeZone: 'Asia/Tokyo'});

  expect(screen.getByText(/^Mar 19, 2027, 8:30 AM/)).toBeOnTheScreen();
});

test('datetime mode reports an ISO instant', async () => {
  const onChange = await renderField({value: null});

  fireEvent.changeText(openPicker(), '2027-03-18T13:00:00Z');

  expect(onChange).toHaveBeenCalledWith('2027-03-18T13:00:00.000Z');
});

test('date mode reports the picked day regardless of timeZone', async () => {
  const onChange = await renderField({mode: 'date', value: null, timeZone: 'Pacific/Honolulu'});

  fireEvent.changeText(openPicker(), '2027-03-18');

  expect(onChange).toHaveBeenCalledWith('2027-03-18');
});

test('an empty field opens no earlier than minimum', async () => {
  await renderField({value: null, minimum: '2099-01-01T09:00:00.000Z'});

  expect(openPicker()).toHaveDisplayValue('2099-01-01T09:00:00.000Z');
});

test('Clear reports null', async () => {
  const onChange = await renderField({mode: 'date', value: '2027-03-18', isClearable: true});

  fireEvent.press(screen.getByRole('button', {name: 'Clear Starts'}));

  expect(onChange).toHaveBeenCalledWith(null);
});
