import {fireEvent, screen} from '@testing-library/react-native';

import SwitchRow from '../../src/components/inputs/SwitchRow';
import {renderComponent} from './renderComponent';

test('pressing the title toggles the switch', async () => {
  const onChange = jest.fn();
  await renderComponent(<SwitchRow title="Event reminders" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Event reminders'));

  expect(onChange).toHaveBeenCalledWith(true);
});
