import {act, screen, waitFor} from '@testing-library/react-native';

import {createOrganization} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {
  createMyTickets,
  createRegistration,
  createRegistrationOptions,
  createTicket,
} from '../../support/ticketFactories';

const OPTIONS_ROUTE = 'GET /events/event-1/registration-options';
const ORDER_ROUTE = 'GET /registrations/registration-1';
const PAYMENT_ROUTE = 'POST /registrations/registration-1/payments';

const environment = setUpTestEnvironment();

async function openRegistration({myTickets, ...optionOverrides} = {}) {
  environment.server.setResponse('GET /me/tickets', createMyTickets(myTickets));
  environment.server.setResponse(OPTIONS_ROUTE, createRegistrationOptions(optionOverrides));
  environment.server.setResponse('POST /registrations', createRegistration());
  environment.server.setResponse(ORDER_ROUTE, createRegistration());
  await renderApp(environment, {path: '/events/event-1/register'});
}

async function payByCard(cardNumber = '4242424242424242') {
  await pressControl('Continue to payment');
  await fillField('Card number', cardNumber);
  await fillField('Expiry', '1299');
  await fillField('Security code', '123');
  await pressControl('Pay $249.00');
}

test('the server receives only the card’s token', async () => {
  environment.services.tokenizeCard = async () => 'token-1';
  environment.server.setError(PAYMENT_ROUTE, 402, {code: 'payment_declined'});
  await openRegistration();

  await payByCard();

  await screen.findByText('Your card was declined.');
  const bodies = environment.server.getRequests(PAYMENT_ROUTE).map(request => request.body);
  expect(bodies).toEqual([{paymentToken: 'token-1'}]);
});

test('the ticket opens although the payment’s response was lost', async () => {
  await openRegistration();
  environment.server.setHandler(PAYMENT_ROUTE, () => {
    environment.server.setResponse(ORDER_ROUTE, createRegistration({status: 'confirmed'}));
    environment.server.setResponse('GET /me/tickets', createMyTickets({tickets: [createTicket()]}));
    return {status: 502};
  });

  await payByCard();

  expect(await screen.findByText('7KQ2-M9XD-4TVB')).toBeOnTheScreen();
});

test('a 409 shows Sold out', async () => {
  await openRegistration();
  environment.server.setError('POST /registrations', 409, {code: 'sold_out', message: 'Sold out'});

  await pressControl('Continue to payment');

  expect(await screen.findByRole('alert')).toHaveTextContent('Sold out');
});

test.each([
  ['Not allowed', 403, {restriction: 'members_only'}, 'Join or renew'],
  ['Sold out', 409, {remainingCount: 0}, 'Join waitlist'],
])(
  '“%s” stays after the refetch that follows a %d',
  async (expectedText, status, ticketType, actionLabel) => {
    await openRegistration();
    await screen.findByText('Continue to payment');
    environment.server.setResponse(OPTIONS_ROUTE, createRegistrationOptions({ticketType}));
    environment.server.setError('POST /registrations', status, {message: expectedText});

    await pressControl('Continue to payment');

    await screen.findByText(actionLabel);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText, {exact: false});
  },
);

test('a user who transferred their free ticket is not offered it', async () => {
  await openRegistration({ticketType: {priceCents: 0, restriction: 'already_registered'}});

  await screen.findByText(/you transferred yours/);
  expect(screen.queryByText('Show ticket')).toBeNull();
});

test('a 422 shows at the attendee’s field', async () => {
  await openRegistration();
  const fieldErrors = {'attendees.0.email': 'Use another address.'};
  environment.server.setError('POST /registrations', 422, {fieldErrors});

  await pressControl('Continue to payment');

  expect(await screen.findByText('Use another address.')).toBeOnTheScreen();
});

test.each([
  ['Continue to payment', []],
  ['Resume payment', [createRegistration()]],
])('%s is disabled offline', async (name, unpaidRegistrations) => {
  await openRegistration({myTickets: {unpaidRegistrations}});
  await screen.findByRole('button', {name});

  await act(async () => environment.services.network.setIsOnline(false));

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('without a tokenizer, the sheet offers only the invoice', async () => {
  environment.services.tokenizeCard = null;
  await openRegistration({acceptsInvoice: true});

  await pressControl('Continue to payment');

  expect(await screen.findByRole('button', {name: 'Pay by invoice'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('without a gateway or invoices, a paid ticket cannot be held', async () => {
  environment.server.setResponse('GET /organization', createOrganization({acceptsCards: false}));

  await openRegistration();

  expect(await screen.findByText(/can’t be paid for in the app/)).toBeOnTheScreen();
});

test('joining the waitlist shows the position', async () => {
  await openRegistration({ticketType: {remainingCount: 0}});
  environment.server.setHandler('PUT /ticket-types/ticket-type-1/waitlist', () => {
    const ticketType = {remainingCount: 0, waitlistEntry: {position: 3, offerExpiresAt: null}};
    environment.server.setResponse(OPTIONS_ROUTE, createRegistrationOptions({ticketType}));
    return {status: 204};
  });

  await pressControl('Join waitlist');

  expect(await screen.findByText('You’re No. 3 in line.')).toBeOnTheScreen();
});

test('an offered seat can be passed on', async () => {
  const leaveRoute = 'DELETE /ticket-types/ticket-type-1/waitlist';
  const waitlistEntry = {position: 1, offerExpiresAt: '2099-01-01T00:00:00Z'};
  environment.server.setResponse(leaveRoute, null);
  await openRegistration({ticketType: {remainingCount: 1, waitlistEntry}});

  await pressControl('Pass the seat on');
  await pressControl('Give up my place');

  await waitFor(() => expect(environment.server.getRequests(leaveRoute)).toHaveLength(1));
});
