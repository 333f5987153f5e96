import {screen} from '@testing-library/react-native';

import Screen from '../../src/components/layout/Screen';
import {renderComponent} from './renderComponent';

test('shows offlineMessage while offline', async () => {
  await renderComponent(<Screen variant="large" offlineMessage="This ticket still works" />, {
    isOnline: false,
  });

  expect(screen.getByText('Offline · This ticket still works')).toBeOnTheScreen();
});

test('shows no banner while online', async () => {
  await renderComponent(<Screen variant="large" />);

  expect(screen.queryByText('Offline')).toBeNull();
});
