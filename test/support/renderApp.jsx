import {renderAsync} from '@testing-library/react-native';

import App from '../../App';
import {createAccount} from './factories';

/**
 * Starts the whole app as `user` (null for signed out), opened by a link to `path` if given.
 * A second call with the same environment, after `screen.unmount()`, is a cold start.
 */
export async function renderApp({server, services}, {user = createAccount(), path} = {}) {
  if (user) {
    server.setResponse('GET /me', user);
    await services.keychain.setToken(`token-of-${user.id}`);
  }
  services.linking.getInitialUrl.mockResolvedValue(path ? `lapel:/${path}` : null);
  await renderAsync(<App services={services} />);
}
