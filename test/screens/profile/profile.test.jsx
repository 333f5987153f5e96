import {screen} from '@testing-library/react-native';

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
