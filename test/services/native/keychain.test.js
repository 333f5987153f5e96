import './mockNativeLibraries';

import * as Keychain from 'react-native-keychain';

import {keychain} from '../../../src/services/native/keychain';

test('getToken returns the stored password', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce({password: 'token'});

  expect(await keychain.getToken()).toBe('token');
});

test('getToken returns null for an empty keychain', async () => {
  expect(await keychain.getToken()).toBeNull();
});

test('setToken restricts the token to this device', async () => {
  await keychain.setToken('token');

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});
