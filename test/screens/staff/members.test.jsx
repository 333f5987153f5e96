import {screen} from '@testing-library/react-native';

import {createPage, createPerson} from '../../support/factories';
import {pressControl} from '../../support/formActions';
import {createTier} from '../../support/membershipFactories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();

test('the list of due renewals shows each expiry date', async () => {
  const member = createPerson({tier: 'Fellow', status: 'active', expiryDate: '2027-04-04'});
  environment.server.setResponse('GET /staff/members', createPage([member]));
  await renderApp(environment, {path: '/staff/members'});

  await pressControl('Renewal due', 'radio');

  expect(await screen.findByText('Fellow · Valid through Apr 4, 2027')).toBeOnTheScreen();
});

test('the tier form starts from the server’s tier, not the listed one', async () => {
  environment.server.setResponse('GET /staff/tiers', {items: [createTier({name: 'Fellow'})]});
  await renderApp(environment, {path: '/staff/tiers'});
  await screen.findByText('Fellow');
  environment.server.setResponse('GET /staff/tiers', {items: [createTier({name: 'Renamed'})]});

  await pressControl(/Fellow/);

  expect(await screen.findByLabelText('Tier name')).toHaveDisplayValue('Renamed');
});
