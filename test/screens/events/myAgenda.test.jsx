import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {MINUTE_MS} from '../../../src/utils/dates';
import {createPeriod, createSession, serveEvent} from '../../support/eventFactories';
import {createAccount} from '../../support/factories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const STAR_ROUTE = 'PUT /me/starred-sessions/session-1';

const environment = setUpTestEnvironment();
const session = createSession();

function setIsOnline(isOnline) {
  return act(async () => environment.services.network.setIsOnline(isOnline));
}

function waitForReminders(sessions) {
  const expectedTimestamps = sessions.map(({startsAt}) => Date.parse(startsAt) - 10 * MINUTE_MS);
  return waitFor(() => {
    const reminders = environment.services.notifications.getScheduledNotifications();
    expect(reminders.map(reminder => reminder.timestamp)).toEqual(expectedTimestamps);
  });
}

async function starSessionOffline() {
  serveEvent(environment.server, {sessions: [session]});
  await renderApp(environment, {path: '/events/event-1/sessions/session-1'});
  const addButton = await screen.findByLabelText('Add to my agenda');
  await setIsOnline(false);
  fireEvent.press(addButton);
  await screen.findByLabelText('Remove from my agenda');
}

function openMyAgenda(sessions) {
  serveEvent(environment.server, {sessions, starredSessions: sessions});
  return renderApp(environment, {path: '/events/event-1/my-agenda'});
}

async function changeScheduleOnHome(starredSessions) {
  serveEvent(environment.server, {starredSessions: [session]});
  await renderApp(environment);
  await waitForReminders([session]);
  await setIsOnline(false);
  serveEvent(environment.server, {starredSessions});
  await setIsOnline(true);
}

test('a star made offline gets a reminder 10 minutes before the session', async () => {
  await starSessionOffline();

  await waitForReminders([session]);
});

test('the first star requests the notification permission', async () => {
  await starSessionOffline();

  expect(environment.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a star made offline is sent on reconnection', async () => {
  environment.server.setResponse(STAR_ROUTE, null);
  await starSessionOffline();

  await setIsOnline(true);

  await waitFor(() => expect(environment.server.getRequests(STAR_ROUTE)).toHaveLength(1));
});

test('a refused star is removed', async () => {
  environment.server.setError(STAR_ROUTE, 404);
  await starSessionOffline();

  await setIsOnline(true);

  expect(await screen.findByLabelText('Add to my agenda')).toBeOnTheScreen();
});

test('a reminder follows a moved session without its screen being opened', async () => {
  const movedSession = createSession(createPeriod(120));

  await changeScheduleOnHome([movedSession]);

  await waitForReminders([movedSession]);
});

test('the reminder of a removed session is cancelled', async () => {
  await changeScheduleOnHome([]);

  await waitForReminders([]);
});

test('muting Events cancels the reminders', async () => {
  await openMyAgenda([session]);
  await waitForReminders([session]);
  await screen.unmountAsync();

  await renderApp(environment, {user: createAccount({mutedCategories: ['events']})});

  await waitForReminders([]);
});

test('a session that starts during another is marked', async () => {
  await openMyAgenda([session, createSession({id: 'session-2', startsAt: '2099-03-18T13:30:00Z'})]);

  expect(await screen.findByText('Overlaps 9:00')).toBeOnTheScreen();
});

test('consecutive sessions do not overlap', async () => {
  const period = {startsAt: session.endsAt, endsAt: '2099-03-18T15:00:00Z'};

  await openMyAgenda([session, createSession({id: 'session-2', title: 'Panel', ...period})]);

  await screen.findByText('Panel');
  expect(screen.queryByText(/Overlaps/)).toBeNull();
});

test('a session in progress shows its remaining time', async () => {
  await openMyAgenda([createSession(createPeriod(-15, 45))]);

  expect(await screen.findByText('30 min left')).toBeOnTheScreen();
});
