import {screen} from '@testing-library/react-native';

import {createAccount} from '../../support/factories';
import {pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const confirmedUser = createAccount({hasPassword: false, isIdentityConfirmed: true});
const user = {...confirmedUser, needsSignUpReview: true};

test('a link waits for the answer', async () => {
  await renderApp(environment, {user, path: '/settings/password'});

  await screen.findByText('Did you sign up?');
  expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
});

test('a confirmation asks for a new password', async () => {
  environment.server.setResponse('POST /me/sign-up/confirmation', confirmedUser);
  await renderApp(environment, {user});
  await screen.findByText('Did you sign up?');
  environment.server.setResponse('GET /me', confirmedUser);

  await pressControl('Yes, I signed up');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('a rejection leads to the profile setup of a new account', async () => {
  const newUser = createAccount({id: 'user-2', sessionId: 'session-2', needsProfileSetup: true});
  environment.server.setResponse('POST /me/sign-up/rejection', {token: 'new', user: newUser});
  await renderApp(environment, {user});
  await pressControl('No, it wasn’t me');
  environment.server.setResponse('GET /me', newUser);

  await pressControl('Remove it and start over');

  expect(await screen.findByText('Your profile')).toBeOnTheScreen();
});
