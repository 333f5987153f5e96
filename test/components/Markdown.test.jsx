import {fireEvent, screen} from '@testing-library/react-native';

import Markdown from '../../src/components/text/Markdown';
import {renderComponent} from './renderComponent';

test.each(['https://example.org/news', 'mailto:office@example.org'])('opens %s', async url => {
  const services = await renderComponent(<Markdown>{`[Details](${url})`}</Markdown>);

  fireEvent.press(screen.getByRole('link', {name: 'Details'}));

  expect(services.linking.openUrl).toHaveBeenCalledWith(url);
});

test('opens a server-relative link on the server', async () => {
  const services = await renderComponent(<Markdown>[Renew](/membership)</Markdown>);

  fireEvent.press(screen.getByRole('link', {name: 'Renew'}));

  expect(services.linking.openUrl).toHaveBeenCalledWith(`${services.serverUrl}/membership`);
});

test('leaves a link with another scheme as text', async () => {
  await renderComponent(<Markdown>[Call](tel:5550100)</Markdown>);

  expect(screen.getByText('[Call](tel:5550100)')).toBeOnTheScreen();
});

test('keeps a letter in parentheses as typed', async () => {
  await renderComponent(<Markdown>501(c)(3)</Markdown>);

  expect(screen.getByText('501(c)(3)')).toBeOnTheScreen();
});

test('numbers a list that is nested in a bulleted list', async () => {
  await renderComponent(<Markdown>{'- Vote\n  1. Rank\n  2. Send'}</Markdown>);

  expect(screen.getByText('2.')).toBeOnTheScreen();
});

test('loads a server-relative image from the server', async () => {
  const services = await renderComponent(<Markdown>![The board](/images/1)</Markdown>);

  const image = await screen.findByLabelText('The board');

  expect(image.props.source.uri).toBe(`${services.serverUrl}/images/1`);
});
