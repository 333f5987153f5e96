import {fireEvent, screen} from '@testing-library/react-native';

import Button from '../../src/components/buttons/Button';
import {renderComponent} from './renderComponent';

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Pay" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Pay'}));

  expect(onPress).not.toHaveBeenCalled();
});
