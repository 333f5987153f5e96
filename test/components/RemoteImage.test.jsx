import {screen} from '@testing-library/react-native';

import RemoteImage from '../../src/components/graphics/RemoteImage';
import {renderComponent} from './renderComponent';

test('prefixes a server-relative URL with the server address', async () => {
  const services = await renderComponent(<RemoteImage testID="image" url="/images/1" />);

  expect(screen.getByTestId('image').props.source.uri).toBe(`${services.serverUrl}/images/1`);
});

test('keeps an absolute URL', async () => {
  await renderComponent(<RemoteImage testID="image" url="file:///cache/photo.jpg" />);

  expect(screen.getByTestId('image').props.source.uri).toBe('file:///cache/photo.jpg');
});
