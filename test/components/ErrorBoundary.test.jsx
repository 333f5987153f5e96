import {fireEvent, screen} from '@testing-library/react-native';

import ErrorBoundary from '../../src/components/feedback/ErrorBoundary';
import Text from '../../src/components/text/Text';
import {renderComponent} from './renderComponent';

afterEach(() => jest.restoreAllMocks());

test('"Try again" renders the children again after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Rendering failed');
  });
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
