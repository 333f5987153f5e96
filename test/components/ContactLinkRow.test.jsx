import {fireEvent, screen} from '@testing-library/react-native';

import ContactLinkRow from '../../src/components/lists/ContactLinkRow';
import {renderComponent} from './renderComponent';

test.each([
  ['email', 'amara@example.org', 'mailto:amara@example.org'],
  ['email', 'q&a?cc=board@example.org', 'mailto:q%26a%3Fcc%3Dboard@example.org'],
  ['phone', '+1 (212) 555-0100', 'tel:+12125550100'],
  ['phone', '212.555.0100 ext. 12', 'tel:2125550100,12'],
])('the %s %j opens %s', async (type, address, expectedUrl) => {
  const {linking} = await renderComponent(<ContactLinkRow type={type} address={address} />);

  fireEvent.press(screen.getByRole('button'));

  expect(linking.openUrl).toHaveBeenCalledWith(expectedUrl);
});
