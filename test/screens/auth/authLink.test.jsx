import {screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../../support/factories';
import {pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const path = '/auth/link/link-token';
const otherUser = createAccount({id: 'user-2', email: 'reyes@example.org', sessionId: 'session-2'});

function setLink(purpose, user) {
  environment.server.setResponse('POST /auth/link/preview', {purpose, email: user.email});
  environment.server.setResponse('POST /auth/link/verify', {token: `token-of-${user.id}`, user});
}

test('a link for another account is not consumed before the user agrees', async () => {
  setLink('sign_in', otherUser);

  await renderApp(environment, {path});

  await screen.findByText('Switch accounts?');
  expect(environment.server.getRequests('POST /auth/link/verify')).toEqual([]);
});

test('switching accounts revokes the previous session', async () => {
  setLink('sign_in', otherUser);
  await renderApp(environment, {path});

  await pressControl('Switch accounts');

  await waitFor(() =>
    expect(environment.server.getRequests('POST /auth/logout')[0].body).toEqual({
      sessionId: 'session-1',
    }),
  );
});

test('a verification link of the signed-in account is sent with its bearer token', async () => {
  setLink('verification', createAccount());

  await renderApp(environment, {path, user: createAccount({isEmailVerified: false})});

  await screen.findByText('Email verified');
  expect(environment.server.getRequests('POST /auth/link/verify')).toMatchObject([
    {headers: {authorization: 'Bearer token-of-user-1'}},
  ]);
});

test('a reset link asks for a new password', async () => {
  setLink('password_reset', createAccount({isIdentityConfirmed: true}));

  await renderApp(environment, {path, user: null});

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('an email change link signs nobody in', async () => {
  setLink('email_change', otherUser);

  await renderApp(environment, {path, user: null});

  expect(await screen.findByText('Sign in first')).toBeOnTheScreen();
});

test('an expired link shows the reason', async () => {
  environment.server.setError('POST /auth/link/preview', 422, {message: 'This link has expired.'});

  await renderApp(environment, {path, user: null});

  expect(await screen.findByText('This link has expired.')).toBeOnTheScreen();
});

test('Retry opens the link after a server error', async () => {
  environment.server.setError('POST /auth/link/preview', 503);
  await renderApp(environment, {path, user: null});
  await screen.findByText('Retry');
  setLink('sign_in', otherUser);

  await pressControl('Retry');

  await waitFor(() =>
    expect(environment.services.keychain.setToken).toHaveBeenCalledWith('token-of-user-2'),
  );
});
