import {startApiServer} from '../standIns/startApiServer';
import {createTestServices} from '../standIns/createTestServices';
import {createOrganization} from './factories';

/** Returns `{server, services}`, whose properties are replaced before each test of the file. */
export function setUpTestEnvironment() {
  const environment = {};

  beforeEach(async () => {
    // Real responses and timers also arrive between two awaits of a test, where no `act` can wrap them.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    environment.server = await startApiServer();
    environment.server.setResponse('GET /organization', createOrganization());
    environment.services = createTestServices({serverUrl: environment.server.url});
  });
  afterEach(() => environment.server.stopServer());

  return environment;
}
