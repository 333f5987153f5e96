import {act, screen, userEvent} from '@testing-library/react-native';

import {createPage} from '../../support/factories';
import {createMembership, createTier} from '../../support/membershipFactories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const NO_MEMBERSHIP = {status: null, needsVerification: false, payments: []};

function openMembership(membershipState, tiers = [createTier()]) {
  environment.server.setResponse('GET /me/membership', membershipState);
  environment.server.setResponse('GET /tiers', createPage(tiers));
  return renderApp(environment, {path: '/membership'});
}

test('the new expiry date shows before payment', async () => {
  await openMembership(createMembership());

  expect(await screen.findByText('Renew through Apr 4, 2098')).toBeOnTheScreen();
});

test('Renew is disabled offline', async () => {
  await openMembership(createMembership());
  const renewButton = await screen.findByRole('button', {name: 'Renew · $180'});

  await act(async () => environment.services.network.setIsOnline(false));

  expect(renewButton).toBeDisabled();
});

test.each([
  [/Renewal opens Feb 3, 2097/, {statusDate: '2097-02-02'}],
  [/Your tier isn’t sold in the app/, {priceCents: null}],
  [
    /You don’t need to pay again/,
    {
      payments: [
        {id: '1', status: 'pending', amountCents: 18000, currency: 'USD', createdAt: '2097-03-15'},
      ],
    },
  ],
])('%s replaces the Renew button', async (expectedText, overrides) => {
  await openMembership(createMembership(overrides));

  await screen.findByText(expectedText);

  expect(screen.queryByRole('button', {name: /^Renew ·/})).not.toBeOnTheScreen();
});

test('a free tier is joined without the payment sheet', async () => {
  environment.server.setResponse('POST /me/membership/free-terms', createMembership());
  await openMembership(NO_MEMBERSHIP, [createTier({priceCents: 0})]);

  await userEvent.press(await screen.findByRole('button', {name: 'Join · Free'}));

  expect(await screen.findByText('You’re a member through Apr 4, 2097')).toBeOnTheScreen();
});

test('a non-member is told when no tier is for sale', async () => {
  await openMembership(NO_MEMBERSHIP, []);

  expect(await screen.findByText('Membership isn’t on sale yet')).toBeOnTheScreen();
});

test('an assigned membership asks for email verification', async () => {
  await openMembership({...NO_MEMBERSHIP, needsVerification: true});

  expect(await screen.findByText(/Verify your email address to see your card/)).toBeOnTheScreen();
});
