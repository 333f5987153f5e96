import {screen} from '@testing-library/react-native';

import {createAccount, createPost} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const user = createAccount();
const post = createPost();

async function submitCredentials() {
  await fillField('Email', user.email);
  await fillField('Password', 'correct horse');
  await pressControl('Sign in');
}

async function fillSignUpForm() {
  await pressControl(/Create an account/);
  await fillField('Email', user.email);
  await fillField('Password', 'correct horse');
}

test('a 401 returns to Sign in', async () => {
  environment.server.setError(`GET /posts/${post.id}`, 401);

  await renderApp(environment, {path: `/posts/${post.id}/view`});

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('a link survives sign-in', async () => {
  environment.server.setResponse('POST /auth/login', {token: 'new-token', user});
  environment.server.setResponse(`GET /posts/${post.id}`, post);
  await renderApp(environment, {user: null, path: `/posts/${post.id}/view`});

  await submitCredentials();

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('wrong credentials show the reason and keep the input', async () => {
  environment.server.setError('POST /auth/login', 401, {message: 'They don’t match.'});
  await renderApp(environment, {user: null});

  await submitCredentials();

  expect(await screen.findByText('They don’t match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

test('a 422 shows each error at its field', async () => {
  const fieldErrors = {email: 'Use another address.', password: 'Use another password.'};
  environment.server.setError('POST /auth/signup', 422, {fieldErrors});
  await renderApp(environment, {user: null});
  await fillSignUpForm();
  await pressControl(/I agree/, 'checkbox');

  await pressControl('Create account');

  expect(await screen.findByHintText(fieldErrors.email)).toHaveAccessibleName('Email');
  expect(screen.getByHintText(fieldErrors.password)).toHaveAccessibleName('Password');
});

test('sign-up requires the terms', async () => {
  await renderApp(environment, {user: null});
  await fillSignUpForm();

  await pressControl('Create account');

  expect(await screen.findByText('Agree to the terms to continue.')).toBeOnTheScreen();
});

test('a link request asks for the email address and not the password', async () => {
  await renderApp(environment, {user: null});

  await pressControl('Email me a sign-in link');

  expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your password.')).not.toBeOnTheScreen();
});

test('a pasted code is submitted without its spaces', async () => {
  environment.server.setResponse('POST /auth/link', null);
  environment.server.setError('POST /auth/link/verify', 422, {message: 'Wrong code.'});
  await renderApp(environment, {user: null});
  await fillField('Email', user.email);
  await pressControl('Email me a sign-in link');

  await fillField('6-digit code', ' 042 917 ');

  await screen.findByText('Wrong code.');
  expect(environment.server.getRequests('POST /auth/link/verify')).toMatchObject([
    {body: {email: user.email, verificationCode: '042917'}},
  ]);
});
