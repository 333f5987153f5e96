import {startApiServer} from '../standIns/startApiServer';
import {createTestServices} from '../standIns/createTestServices';
import {createOrganization} from './factories';

/** Returns `{server, services}`, whose properties are replaced before each test of the file. */
export function setUpTestEnvironment() {
  const environment = {};

  beforeEach(async () => {
    // Real HTTP responses and timers update the app outside of `act`, as in an end-to-end test.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    environment.server = await startApiServer();
    environment.server.setResponse('GET /organization', createOrganization());
    environment.services = createTestServices({serverUrl: environment.server.url});
  });
  afterEach(() => environment.server.stopServer());

  return environment;
}
