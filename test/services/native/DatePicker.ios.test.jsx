import './mockNativeLibraries';

import {fireEvent, render, screen} from '@testing-library/react-native';

import DatePicker from '../../../src/services/native/DatePicker';

const INITIAL_DATE = new Date('2027-03-18T13:00:00Z');

test('the value that the spinner opens on counts as picked', () => {
  const onChange = jest.fn();

  render(<DatePicker mode="datetime" value={INITIAL_DATE} onChange={onChange} />);

  expect(onChange).toHaveBeenCalledWith(INITIAL_DATE);
});

test('a spinner change reports the new date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date('2027-03-19T13:00:00Z');
  render(<DatePicker mode="datetime" value={INITIAL_DATE} onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, pickedDate);

  expect(onChange).toHaveBeenLastCalledWith(pickedDate);
});
