import './mockNativeLibraries';

import {render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';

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

Object.assign(NativeModules.DevSettings, {addListener: jest.fn(), removeListeners: jest.fn()});
NativeModules.SourceCode.getConstants = () => ({
  scriptURL: 'http://localhost:8081/dev/index.bundle',
});

function loadRootComponent(requireEntryPoint) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntryPoint();
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === appName);
  return getComponent();
}

const ReleaseRoot = loadRootComponent(() => require('../../../index'));
const DebugRoot = loadRootComponent(() => require('../../../dev/index'));

test('index.js boots to Sign in on a fresh install', async () => {
  render(<ReleaseRoot />);

  await waitFor(() => expect(screen.UNSAFE_queryByType(SignInScreen)).not.toBeNull());
});

test('dev/index.js uses the server on the host of Metro', () => {
  expect(DebugRoot().props.services.serverUrl).toBe('http://localhost:8000');
});

test('serverHost is a host name without a scheme, port or path', () => {
  expect(new URL(SERVER_URL).hostname).toBe(serverHost);
});
