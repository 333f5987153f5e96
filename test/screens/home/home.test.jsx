import {fireEventAsync, screen} from '@testing-library/react-native';

import {createEvent, createPeriod, createSession, serveEvent} from '../../support/eventFactories';
import {createOrganization} from '../../support/factories';
import {pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {
  createMyTickets,
  createRegistration,
  createRegistrationOptions,
} from '../../support/ticketFactories';

const environment = setUpTestEnvironment();

function openHome(overrides) {
  const home = {nextEvent: null, recentEvent: null, announcements: [], recommendedEvents: []};
  environment.server.setResponse('GET /home', {...home, ...overrides});
  return renderApp(environment);
}

function openHomeWithTickets(myTickets) {
  environment.server.setResponse('GET /me/tickets', createMyTickets(myTickets));
  environment.server.setResponse(
    'GET /events/event-1/registration-options',
    createRegistrationOptions(),
  );
  return openHome();
}

function createWaitlistEntry(overrides) {
  return {
    event: createEvent(),
    ticketTypeId: 'ticket-type-1',
    offerExpiresAt: '2099-01-01T00:00:00Z',
    ...overrides,
  };
}

test('a user without events sees the empty text', async () => {
  await openHome();

  expect(await screen.findByText('No events yet — browse upcoming events.')).toBeOnTheScreen();
});

test('a recommendation names the matching interests', async () => {
  await openHome({recommendedEvents: [createEvent({matchingTags: ['risk', 'finance']})]});

  expect(await screen.findByText('Matches risk, finance')).toBeOnTheScreen();
});

test('an interest has the organization’s spelling', async () => {
  environment.server.setResponse('GET /organization', createOrganization({interestTags: ['ESG']}));

  await openHome({recommendedEvents: [createEvent({matchingTags: ['esg']})]});

  expect(await screen.findByText('Matches ESG')).toBeOnTheScreen();
});

test('a future event has no event-day actions', async () => {
  await openHome({nextEvent: createEvent()});

  await screen.findByLabelText('Show ticket');
  expect(screen.queryByLabelText('Scan a card')).toBeNull();
});

test('an event in progress offers the event room and the card scanner', async () => {
  await openHome({nextEvent: createEvent(createPeriod(-30, 300))});

  expect(await screen.findByLabelText('Event room')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scan a card')).toBeOnTheScreen();
});

test('an event in progress shows the next starred session', async () => {
  const endedSession = createSession(createPeriod(-60));
  const nextSession = createSession({id: 'session-2', title: 'Panel', ...createPeriod(20)});
  serveEvent(environment.server, {starredSessions: [endedSession, nextSession]});

  await openHome({nextEvent: createEvent(createPeriod(-60, 300))});

  expect(await screen.findByText(nextSession.title)).toBeOnTheScreen();
});

test('a recent event offers the people met there', async () => {
  await openHome({recentEvent: createEvent({contactCount: 3})});

  expect(await screen.findByText('You met 3 people')).toBeOnTheScreen();
});

test('an unpaid hold opens the payment sheet in one tap', async () => {
  await openHomeWithTickets({unpaidRegistrations: [createRegistration()]});

  await pressControl('Resume payment');
  await fireEventAsync(await screen.findByText('Summary'), 'appear');

  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

test('the payment sheet stays closed during the push transition', async () => {
  await openHomeWithTickets({unpaidRegistrations: [createRegistration()]});

  await pressControl('Resume payment');

  await screen.findByText('Summary');
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('an open invoice leads to its payment instructions', async () => {
  const invoice = {
    reference: 'T-7KQ2M9XD',
    dueDate: '2099-01-01',
    amountCents: 24900,
    currency: 'USD',
    instructions: 'Pay by bank transfer.',
  };
  await openHomeWithTickets({
    unpaidRegistrations: [createRegistration({status: 'invoiced', invoice})],
  });

  await pressControl('View invoice');

  expect(await screen.findByText(invoice.instructions)).toBeOnTheScreen();
});

test('a waitlist offer leads to the registration form', async () => {
  await openHomeWithTickets({waitlistEntries: [createWaitlistEntry()]});

  await pressControl('Claim your seat');

  expect(await screen.findByText('Continue to payment')).toBeOnTheScreen();
});

test('a hold that expired after the response is hidden', async () => {
  const expiredHold = createRegistration({holdExpiresAt: '2020-01-01T00:00:00Z'});

  await openHomeWithTickets({
    unpaidRegistrations: [expiredHold],
    waitlistEntries: [createWaitlistEntry()],
  });

  await screen.findByText('Claim your seat');
  expect(screen.queryByText('Resume payment')).toBeNull();
});

test('a waitlist entry without an offer is hidden', async () => {
  const entry = createWaitlistEntry({offerExpiresAt: null});

  await openHomeWithTickets({
    unpaidRegistrations: [createRegistration()],
    waitlistEntries: [entry],
  });

  await screen.findByText('Resume payment');
  expect(screen.queryByText('Claim your seat')).toBeNull();
});
