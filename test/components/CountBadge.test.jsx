import {screen} from '@testing-library/react-native';

import CountBadge from '../../src/components/chips/CountBadge';
import {renderComponent} from './renderComponent';

test('shows "99+" above 99', async () => {
  await renderComponent(<CountBadge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

test('renders nothing at 0', async () => {
  await renderComponent(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});
