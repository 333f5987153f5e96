import {screen} from '@testing-library/react-native';

import {createEvent, createPeriod, createSession, serveEvent} from '../../support/eventFactories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();

function openHome(overrides) {
  const home = {nextEvent: null, recentEvent: null, announcements: [], recommendedEvents: []};
  environment.server.setResponse('GET /home', {...home, ...overrides});
  return renderApp(environment);
}

test('a user without events sees the empty text', async () => {
  await openHome();

  expect(await screen.findByText('No events yet — browse upcoming events.')).toBeOnTheScreen();
});

test('a recommendation names the matching interests', async () => {
  await openHome({recommendedEvents: [createEvent({matchingTags: ['risk', 'finance']})]});

  expect(await screen.findByText('Matches risk, finance')).toBeOnTheScreen();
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
