import {act, screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const OUTBOX_KEY = 'outbox/user-1/entry-1';

async function openSettings() {
  await renderApp(environment, {path: '/settings'});
  await screen.findByText('Contact support');
}

function storeUnsentEntry() {
  const entry = {id: 'entry-1', type: 'example', status: 'failed', position: 1, payload: {}};
  return environment.services.storage.setItem(OUTBOX_KEY, JSON.stringify(entry));
}

async function confirmSignOut(confirmLabel) {
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl(confirmLabel);
  await screen.findByText('Welcome back');
}

test('a switch moves before the server answers', async () => {
  environment.server.setUnresponsive('PUT /me/notification-preferences/news');
  await openSettings();

  await pressControl('News', 'switch');

  expect(await screen.findByRole('switch', {name: 'News', checked: false})).toBeOnTheScreen();
});

test('a switch moves back when the server fails', async () => {
  environment.server.setError('PUT /me/notification-preferences/news', 503, {message: 'Busy.'});
  await openSettings();

  await pressControl('News', 'switch');

  await screen.findByText('Busy.');
  expect(screen.getByRole('switch', {name: 'News'})).toBeChecked();
});

test('a denied notification permission links to the system settings', async () => {
  environment.services.notifications.setPermission('denied');
  await openSettings();

  await pressControl('Open Settings');

  expect(environment.services.linking.openSettings).toHaveBeenCalled();
});

test('a user without a password confirms a change by code', async () => {
  const user = createAccount({hasPassword: false});
  environment.server.setResponse('PUT /me/password', createAccount());
  await renderApp(environment, {path: '/settings/password', user});
  await fillField('New password', 'correct horse');
  await fillField('6-digit code', '042917');

  await pressControl('Save password');

  await screen.findByText('Password saved');
  expect(environment.server.getRequests('PUT /me/password')[0].body).toEqual({
    newPassword: 'correct horse',
    verificationCode: '042917',
  });
});

test('sign-out warns of unsent entries', async () => {
  await storeUnsentEntry();
  await openSettings();

  await pressControl('Sign out');

  expect(await screen.findByText('You have 1 unsent item.')).toBeOnTheScreen();
});

test('sign-out leaves nothing on the device', async () => {
  const {fileSystem, keychain, notifications, storage} = environment.services;
  environment.server.setResponse('POST /auth/logout', null);
  await storeUnsentEntry();
  await fileSystem.writeTextFile('cache/user-1/slides.pdf', 'content');
  await openSettings();

  await confirmSignOut('Discard and sign out');

  await waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
  expect(await keychain.getToken()).toBeNull();
  expect(await fileSystem.getSize('cache')).toBe(0);
  expect(notifications.cancelAllNotifications).toHaveBeenCalled();
});

test('a sign-out that did not reach the server is repeated after reconnection', async () => {
  const {server, services} = environment;
  server.setError('POST /auth/logout', 503);
  await openSettings();
  await act(async () => services.network.setIsOnline(false));
  await confirmSignOut('Sign out');
  await waitFor(() => expect(server.getRequests('POST /auth/logout')).toHaveLength(1));

  await act(async () => services.network.setIsOnline(true));

  await waitFor(() => expect(server.getRequests('POST /auth/logout')).toHaveLength(2));
});
