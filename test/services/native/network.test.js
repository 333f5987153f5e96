import './mockNativeLibraries';

import NetInfo from '@react-native-community/netinfo';
import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

import {network} from '../../../src/services/native/network';

const CONNECTED_STATE = {type: 'wifi', isConnected: true};
const DISCONNECTED_STATE = {type: 'none', isConnected: false};

const listener = jest.fn();
let unsubscribe;

global.fetch = jest.fn(() => new Promise(() => {}));

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  unsubscribe = network.subscribe(listener);
  await NetInfo.refresh();
});

afterEach(() => unsubscribe());

test.each([
  [CONNECTED_STATE, true],
  [{...CONNECTED_STATE, isInternetReachable: false}, true],
  [{type: 'unknown', isConnected: false}, true],
  [DISCONNECTED_STATE, false],
])('the native state %j gives isOnline %s', (state, expectedIsOnline) => {
  emitNativeState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('a connection causes no reachability request', () => {
  emitNativeState(CONNECTED_STATE);

  expect(fetch).not.toHaveBeenCalled();
});

test('returning to the foreground reports a connection that began in the background', async () => {
  emitNativeState(DISCONNECTED_STATE);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(CONNECTED_STATE);
  const nextReport = new Promise(resolve => listener.mockImplementationOnce(resolve));

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(await nextReport).toBe(true);
});
