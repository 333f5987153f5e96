import {screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();

async function openMeTab(userOverrides) {
  await renderApp(environment, {user: createAccount(userOverrides)});
  await pressControl('Me', 'tab');
  await screen.findByText('Settings');
}

test.each([
  ['staff', 1],
  ['member', 0],
])('the %s role has %i Staff tools rows', async (role, expectedCount) => {
  await openMeTab({role});

  expect(screen.queryAllByText('Staff tools')).toHaveLength(expectedCount);
});

test('an unverified address shows a prompt', async () => {
  await openMeTab({isEmailVerified: false});

  expect(screen.getByText('Verify your email')).toBeOnTheScreen();
});

test('the prompt sends a new code once the one from sign-up has expired', async () => {
  environment.server.setResponse('POST /me/verification-mail', null);
  await openMeTab({isEmailVerified: false, createdAt: '2026-01-05T12:00:00Z'});

  await pressControl(/Verify your email/);

  await waitFor(() =>
    expect(environment.server.getRequests('POST /me/verification-mail')).toHaveLength(1),
  );
});

test('Membership stays reachable when it fails to load', async () => {
  environment.server.setError('GET /me/membership', 500);

  await openMeTab();

  expect(await screen.findByRole('button', {name: 'Membership'})).toBeOnTheScreen();
});

test('leaving Edit profile with unsaved edits asks first', async () => {
  await openMeTab();
  await pressControl('Edit profile');
  await fillField('Company', 'Keel Bank');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an account that a link created must accept the terms in profile setup', async () => {
  const user = createAccount({needsProfileSetup: true, hasAcceptedTerms: false});
  await renderApp(environment, {user});

  await pressControl('Continue');

  expect(await screen.findByText('Agree to the terms to continue.')).toBeOnTheScreen();
});
