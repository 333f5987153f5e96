import {fireEvent, screen} from '@testing-library/react-native';

import SelectField from '../../src/components/inputs/SelectField';
import {renderComponent} from './renderComponent';

jest.useFakeTimers();

const TIME_ZONE_OPTIONS = Intl.supportedValuesOf('timeZone').map(timeZone => ({
  value: timeZone,
  label: timeZone,
}));

test('selects an option that was found by search', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <SelectField label="Time zone" options={TIME_ZONE_OPTIONS} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Time zone, Choose'}));
  fireEvent.changeText(screen.getByLabelText('Search'), 'new york');
  fireEvent.press(screen.getByRole('radio', {name: 'America/New_York'}));

  expect(onChange).toHaveBeenCalledWith('America/New_York');
});
