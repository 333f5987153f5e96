import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {createPage} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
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

async function renewByCard() {
  await pressControl('Renew · $180');
  await fillField('Card number', '4242424242424242');
  await fillField('Expiry', '1299');
  await fillField('Security code', '123');
  await pressControl('Pay $180.00');
}

test('a card payment names the amount that the sheet showed', async () => {
  environment.server.setResponse('POST /me/membership/payments', createMembership());
  await openMembership(createMembership());

  await renewByCard();

  await waitFor(() =>
    expect(environment.server.getRequests('POST /me/membership/payments')).toMatchObject([
      {body: {expectedAmountCents: 18000}},
    ]),
  );
});

test('an unconfirmed payment closes the sheet', async () => {
  environment.server.setError('POST /me/membership/payments', 503, {code: 'payment_pending'});
  await openMembership(createMembership());

  await renewByCard();

  await waitFor(() => expect(screen.queryAllByLabelText('Card number').length).toBe(0));
});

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
