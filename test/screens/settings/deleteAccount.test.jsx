import {screen} from '@testing-library/react-native';

import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const OUTBOX_KEY = 'outbox/user-1/entry-1';

async function openDeleteAccount(previewOverrides) {
  environment.server.setResponse('GET /me/deletion-preview', {
    membershipTier: null,
    cancelledSeats: [],
    waitlistEntryCount: 0,
    refusalMessage: null,
    ...previewOverrides,
  });
  environment.server.setResponse('POST /me/identity-confirmation', {});
  environment.server.setResponse('DELETE /me', {});
  await renderApp(environment, {path: '/settings'});
  await pressControl('Delete account');
  await screen.findByText('What you lose');
}

async function submitPassword() {
  await fillField('Current password', 'correct horse');
  await pressControl('Delete my account');
}

test('the warning names a seat that is not refunded', async () => {
  const seat = {ticketId: '1', eventTitle: 'Summit', paidCents: 24900, currency: 'USD'};

  await openDeleteAccount({cancelledSeats: [{...seat, isRefunded: false}]});

  expect(screen.getByText(/\$249\.00 is not refunded/)).toBeOnTheScreen();
});

test('a refusal replaces the form', async () => {
  await openDeleteAccount({refusalMessage: 'A payment is still being processed.'});

  expect(screen.getByText(/A payment is still being processed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete my account'})).toBeNull();
});

test('a wrong password does not open the confirmation', async () => {
  await openDeleteAccount();
  environment.server.setError('POST /me/identity-confirmation', 422, {
    fieldErrors: {currentPassword: 'Wrong password.'},
  });

  await submitPassword();

  await screen.findByText('Wrong password.');
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

test('deletion removes unsent items from the device', async () => {
  await openDeleteAccount();
  await environment.services.storage.setItem(OUTBOX_KEY, '{}');
  await submitPassword();

  await pressControl('Delete forever');

  await screen.findByText('Your account was deleted');
  expect(await environment.services.storage.getItem(OUTBOX_KEY)).toBeNull();
});

test('a failed deletion keeps the session', async () => {
  await openDeleteAccount();
  environment.server.setError('DELETE /me', 503, {message: 'Busy.'});
  await submitPassword();

  await pressControl('Delete forever');

  await screen.findByText('Busy.');
  expect(await environment.services.keychain.getToken()).toBe('token-of-user-1');
});
