import './mockNativeLibraries';

import {storage} from '../../../src/services/native/storage';

test('removeMany removes only the given keys', async () => {
  await storage.setItem('events', '[]');
  await storage.setItem('outbox', '[1]');

  await storage.removeMany(['events']);

  expect(await storage.getMany(['events', 'outbox'])).toEqual({events: null, outbox: '[1]'});
});
