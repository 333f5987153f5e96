import {createPage, createPerson} from '../../support/factories';

export const CARD = {cardToken: 'own-token', url: 'https://lapel.example.org/cards/own-token'};

export function createContact(overrides) {
  return createPerson({
    interests: [],
    bio: null,
    email: 'reyes@example.org',
    phone: '+1 202 555 0177',
    isDeleted: false,
    ...overrides,
  });
}

export function createConnection(overrides) {
  return {
    id: 'connection-1',
    contact: createContact(),
    notes: '',
    tags: [],
    metAtEvent: null,
    followUpAt: null,
    createdAt: '2026-03-18T15:00:00Z',
    ...overrides,
  };
}

/** Makes `server` answer as if the user had one contact, and keep the edits to it. */
export function setNetworkResponses(server, overrides) {
  const connection = createConnection(overrides);
  const getOverview = () => ({
    contactCount: 1,
    tags: connection.tags,
    events: [],
    followUps: connection.followUpAt ? [connection] : [],
  });

  server.setResponse('GET /me/card', CARD);
  server.setResponse('GET /me/attended-events', []);
  server.setResponse('GET /connections', createPage([connection]));
  server.setResponse('POST /connections', connection);
  server.setResponse('GET /connections/connection-1', connection);
  server.setHandler('GET /connections/overview', () => ({body: getOverview()}));
  server.setHandler('PATCH /connections/connection-1', ({body}) => ({
    body: Object.assign(connection, body),
  }));
}
