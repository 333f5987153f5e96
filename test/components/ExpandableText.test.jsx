import {fireEvent, screen} from '@testing-library/react-native';

import ExpandableText from '../../src/components/text/ExpandableText';
import {renderComponent} from './renderComponent';

async function renderText({height}) {
  await renderComponent(<ExpandableText>Description</ExpandableText>);
  fireEvent(screen.getByText('Description'), 'layout', {nativeEvent: {layout: {height}}});
}

test('short text has no "Read more"', async () => {
  await renderText({height: 21});

  expect(screen.queryByText('Read more')).toBeNull();
});

test('"Read more" expands long text', async () => {
  await renderText({height: 420});

  fireEvent.press(screen.getByRole('button', {name: 'Read more'}));

  expect(screen.getByRole('button', {name: 'Show less'})).toBeExpanded();
});
