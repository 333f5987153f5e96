import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createEvent, createSession, serveEvent} from '../../support/eventFactories';
import {createPage, createPerson} from '../../support/factories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const speaker = createPerson({name: 'Chloé Martin', bio: 'CFO through two acquisitions.'});
const keynote = createSession();
// 10 PM on the first day in New York, and already the second day in UTC.
const reception = createSession({
  id: 'session-2',
  title: 'Late reception',
  room: 'Terrace',
  startsAt: '2099-03-19T02:00:00Z',
  endsAt: '2099-03-19T03:00:00Z',
});
const secondDayPanel = createSession({
  id: 'session-3',
  title: 'Treasury panel',
  startsAt: '2099-03-19T13:00:00Z',
  endsAt: '2099-03-19T14:00:00Z',
  speakerIds: [speaker.id],
});

async function openEvent(overrides) {
  serveEvent(environment.server, {
    event: createEvent(overrides),
    sessions: [keynote, reception, secondDayPanel],
    speakers: [speaker],
  });
  await renderApp(environment, {path: '/events/event-1/view'});
  await screen.findByText(keynote.title);
}

async function findListedEventCard(event) {
  environment.server.setResponse('GET /events', createPage([event]));
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', {name: 'Events'}));
  return screen.findByText(event.title);
}

test('the venue row opens the map app', async () => {
  await openEvent();

  await act(async () => fireEvent.press(screen.getByText(/Open in Maps/)));

  expect(environment.services.linking.openMap).toHaveBeenCalledWith(
    expect.objectContaining({address: '200 Pier Avenue'}),
  );
});

test('the event room is hidden without a ticket', async () => {
  await openEvent({viewerState: 'held'});

  expect(screen.queryByText('Join event room')).toBeNull();
});

test('the event room is offered with a ticket', async () => {
  await openEvent({viewerState: 'registered'});

  expect(screen.getByText('Join event room')).toBeOnTheScreen();
});

test('Register is disabled offline', async () => {
  await openEvent();

  act(() => environment.services.network.setIsOnline(false));

  expect(screen.getByLabelText('Register')).toBeDisabled();
});

test('a listed event that was never opened shows offline', async () => {
  const event = createEvent();
  const card = await findListedEventCard(event);
  environment.server.stopServer();

  fireEvent.press(card);

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('offline, a listed event shows while its request hangs', async () => {
  const event = createEvent();
  const card = await findListedEventCard(event);
  environment.server.setHandler('GET /events/event-1', () => new Promise(() => {}));
  act(() => environment.services.network.setIsOnline(false));

  fireEvent.press(card);

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('the dates of another year name that year once', async () => {
  await openEvent();

  expect(screen.getByText('Wed, Mar 18 – Thu, Mar 19, 2099')).toBeOnTheScreen();
});

test('the time zone is named when it differs from the phone’s', async () => {
  await openEvent({timezone: 'Pacific/Marquesas'});

  expect(screen.getByText(/Times in GMT-9:30/)).toBeOnTheScreen();
});

test('sessions are grouped by day in the event’s time zone', async () => {
  await openEvent();

  expect(screen.getByText(reception.title)).toBeOnTheScreen();
  expect(screen.queryByText(secondDayPanel.title)).toBeNull();
});

test('a day tab shows that day’s sessions', async () => {
  await openEvent();

  fireEvent.press(screen.getByLabelText('Thu, Mar 19'));

  expect(await screen.findByText(secondDayPanel.title)).toBeOnTheScreen();
});

test('a search finds a speaker’s session on another day', async () => {
  await openEvent();

  fireEvent.changeText(screen.getByLabelText('Search sessions'), 'chloe');

  expect(await screen.findByText(secondDayPanel.title)).toBeOnTheScreen();
});

test('the room filter hides the other rooms', async () => {
  await openEvent();
  fireEvent.press(screen.getByLabelText('Filter by room'));

  fireEvent.press(await screen.findByRole('radio', {name: 'Terrace'}));

  await waitFor(() => expect(screen.queryByText(keynote.title)).toBeNull());
});

test('the Speakers tab leads to a biography', async () => {
  await openEvent();
  fireEvent.press(screen.getByText('Speakers'));

  fireEvent.press(await screen.findByText(speaker.name));

  expect(await screen.findByText(speaker.bio)).toBeOnTheScreen();
});

test('a link to a removed session says so', async () => {
  serveEvent(environment.server);

  await renderApp(environment, {path: '/events/event-1/sessions/removed'});

  expect(await screen.findByText('No longer on the agenda')).toBeOnTheScreen();
});
