import './mockNativeLibraries';

import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from '../../../src/services/native/network';

const SERVER_URL = 'https://lapel.example.org';

test('the reachability check calls the server', () => {
  createNetwork(SERVER_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${SERVER_URL}/health`);
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('the state %j gives isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork(SERVER_URL).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
