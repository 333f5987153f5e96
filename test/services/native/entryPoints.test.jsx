import './mockNativeLibraries';

import {render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import {name as appName, serverHost} from '../../../app.json';
import {SERVER_URL} from '../../../src/config';
import SignInScreen from '../../../src/screens/auth/SignInScreen';

// The production entry point has the release server's address, which a test must never contact.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => new Promise(() => {});
  return axios;
});
global.WebSocket = jest.fn();

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
  return getComponent();
}

const Root = loadRootComponent();

test('index.js boots to Sign in on a fresh install', async () => {
  render(<Root />);

  await waitFor(() => expect(screen.UNSAFE_queryByType(SignInScreen)).not.toBeNull());
});

test('serverHost is a host name without a scheme, port or path', () => {
  expect(new URL(SERVER_URL).hostname).toBe(serverHost);
});
