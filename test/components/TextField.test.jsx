import {fireEvent, screen} from '@testing-library/react-native';

import TextField from '../../src/components/inputs/TextField';
import {renderComponent} from './renderComponent';

test('the counter counts code points', async () => {
  await renderComponent(<TextField label="Bio" value="Hi 😀" characterLimit={500} />);

  expect(screen.getByText('4 / 500')).toBeOnTheScreen();
});

test('"Show password" reveals the text', async () => {
  await renderComponent(<TextField label="Password" value="secret" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a multiline field leaves scrolling to its screen', async () => {
  await renderComponent(<TextField label="Bio" value="" multiline />);

  expect(screen.getByLabelText('Bio')).toHaveProp('scrollEnabled', false);
});
