import {fireEvent, screen} from '@testing-library/react-native';

import Markdown from '../../src/components/text/Markdown';
import {renderComponent} from './renderComponent';

test.each(['https://example.org/news', 'mailto:office@example.org'])('opens %s', async url => {
  const services = await renderComponent(<Markdown>{`[Details](${url})`}</Markdown>);

  fireEvent.press(screen.getByRole('link', {name: 'Details'}));

  expect(services.linking.openUrl).toHaveBeenCalledWith(url);
});

test('does not open a link with another scheme', async () => {
  const services = await renderComponent(<Markdown>[Call](tel:5550100)</Markdown>);

  fireEvent.press(screen.getByRole('link', {name: 'Call'}));

  expect(services.linking.openUrl).not.toHaveBeenCalled();
});

test('loads a server-relative image from the server', async () => {
  const services = await renderComponent(<Markdown>![The board](/images/1)</Markdown>);

  const image = await screen.findByLabelText('The board');

  expect(image.props.source.uri).toBe(`${services.serverUrl}/images/1`);
});
