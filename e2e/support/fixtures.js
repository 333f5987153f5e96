import {expect} from '@playwright/test';
import jwt from 'jsonwebtoken';

import {test as backendTest, SECRET_KEY} from './backendFixtures';
import {installNetworkSwitch, launchApp} from './device';
import {createInbox} from './inbox';

// Uvicorn logs this for each 500 response and for each exception in a socket handler.
const SERVER_EXCEPTION_TEXT = 'Exception in ASGI application';

async function createBearerToken(db, user) {
  const authSession = await db.insertRow('auth_sessions', {userId: user.id});
  return jwt.sign({sid: authSession.id}, SECRET_KEY);
}

export const test = backendTest.extend({
  baseURL: ({server}, provide) => provide(server.url),

  /** The test's database, restored to its initial rows. An exception in the server fails the test. */
  db: [
    async ({server}, provide) => {
      await server.storage.restoreSnapshot();
      const logOffset = server.getLog().length;
      await provide(server.storage.db);
      expect(server.getLog().slice(logOffset)).not.toContain(SERVER_EXCEPTION_TEXT);
    },
    {auto: true},
  ],

  inbox: async ({mailServer}, provide) => provide(await createInbox(mailServer.inboxUrl)),

  /** A client's methods resolve with the JSON body, and reject unless the status is 2xx. */
  createApiClient: ({db, request}, provide) =>
    provide(async user => {
      const headers = user ? {Authorization: `Bearer ${await createBearerToken(db, user)}`} : {};
      const createMethod = method => async (path, data) => {
        const response = await request.fetch(path, {method, headers, data, failOnStatusCode: true});
        return JSON.parse((await response.text()) || 'null');
      };
      return {
        headers,
        get: createMethod('GET'),
        post: createMethod('POST'),
        put: createMethod('PUT'),
        delete: createMethod('DELETE'),
      };
    }),

  /**
   * Starts the app on a new device, signed in as `user` unless that is null, and resolves with its
   * page. `beforeLaunch` receives the page before the app loads. An uncaught error fails the test.
   */
  openApp: async ({baseURL, browser, db}, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (user, {path, permissions = {}, beforeLaunch} = {}) => {
      const storageItems = Object.entries(permissions).map(([name, status]) => ({
        name: `lapel.device.permission.${name}`,
        value: JSON.stringify(status),
      }));
      if (user) {
        storageItems.push({name: 'lapel.token', value: await createBearerToken(db, user)});
      }
      const context = await browser.newContext({
        storageState: {cookies: [], origins: [{origin: baseURL, localStorage: storageItems}]},
      });
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      await context.addInitScript(() => {
        window.lapelServerUrl = window.location.origin;
      });
      await installNetworkSwitch(context);

      const page = await context.newPage();
      await beforeLaunch?.(page);
      await launchApp(page, {path});
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
