import {screen} from '@testing-library/react-native';

import Stepper from '../../src/components/inputs/Stepper';
import {renderComponent} from './renderComponent';

test.each([
  ['Decrease quantity', 1],
  ['Increase quantity', 5],
])('"%s" is disabled at %d', async (name, value) => {
  await renderComponent(<Stepper value={value} max={5} />);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});
