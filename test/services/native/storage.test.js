import './mockNativeLibraries';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {storage} from '../../../src/services/native/storage';

const OUTBOX_KEYS = Array.from({length: 1000}, (value, index) => `outbox/${index}`);

afterEach(() => jest.restoreAllMocks());

test('removeMany removes only the given keys', async () => {
  await storage.setItem('events', '[]');
  await storage.setItem('outbox', '[1]');

  await storage.removeMany(['events']);

  expect(await storage.getMany(['events', 'outbox'])).toEqual({events: null, outbox: '[1]'});
});

test.each(['getMany', 'removeMany'])('%s binds at most 999 keys in a query', async methodName => {
  const queryMock = jest.spyOn(createAsyncStorage('lapel'), methodName);

  await storage[methodName](OUTBOX_KEYS);

  expect(queryMock.mock.calls.map(([keys]) => keys.length)).toEqual([999, 1]);
});

test('getMany returns the entries of every batch', async () => {
  expect(Object.keys(await storage.getMany(OUTBOX_KEYS))).toEqual(OUTBOX_KEYS);
});
