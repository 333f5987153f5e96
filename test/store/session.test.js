import {waitFor} from '@testing-library/react-native';

import {createStore} from '../../src/store/createStore';
import {selectCacheDirectory} from '../../src/store/sessionSlice';
import {endSession, startSession, storeAccount} from '../../src/store/sessionThunks';
import {createTestServices} from '../standIns/createTestServices';
import {createAccount} from '../support/factories';

test('losing the staff role deletes the downloaded ticket lists', async () => {
  const services = createTestServices();
  const store = createStore(services);
  await store.dispatch(startSession({token: 'token', user: createAccount({role: 'staff'})}));
  const path = `${selectCacheDirectory(store.getState())}/checkin/event-1/tickets.json`;
  await services.fileSystem.writeTextFile(path, '[]');

  await store.dispatch(storeAccount(createAccount({role: 'member'})));

  await waitFor(async () => expect(await services.fileSystem.getFileUri(path)).toBeNull());
});

test('signing out deletes picked and shared files', async () => {
  const services = createTestServices();
  const store = createStore(services);
  await store.dispatch(startSession({token: 'token', user: createAccount()}));

  await store.dispatch(endSession({keepsOutbox: false}));

  expect(services.fileSystem.deleteTemporaryFiles).toHaveBeenCalled();
});
