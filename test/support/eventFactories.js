import {MINUTE_MS} from '../../src/utils/dates';

/** Returns `{startsAt, endsAt}` of a period that starts `offsetMinutes` from now. */
export function createPeriod(offsetMinutes, durationMinutes = 45) {
  const startTime = Date.now() + offsetMinutes * MINUTE_MS;
  return {
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + durationMinutes * MINUTE_MS).toISOString(),
  };
}

export function createTicketType(overrides) {
  return {
    id: 'ticket-type-1',
    name: 'Member pass',
    priceCents: 24900,
    currency: 'USD',
    remainingCount: 42,
    memberOnly: false,
    salesStartAt: null,
    salesEndAt: null,
    ...overrides,
  };
}

/** Has the fields of both a list item and a detail. */
export function createEvent(overrides) {
  return {
    id: 'event-1',
    title: 'Annual Finance Summit',
    description: 'Two days on rates, risk and reporting.',
    startsAt: '2099-03-18T13:00:00Z',
    endsAt: '2099-03-19T21:00:00Z',
    timezone: 'America/New_York',
    venueName: 'Harbor Convention Center',
    venueAddress: '200 Pier Avenue',
    lat: null,
    lng: null,
    coverUrl: null,
    coverThumbnailUrl: null,
    published: true,
    cancelledAt: null,
    tags: [],
    matchingTags: [],
    isRecommended: false,
    viewerState: null,
    offers: [createTicketType()],
    ticketTypes: [createTicketType()],
    ...overrides,
  };
}

export function createSession(overrides) {
  return {
    id: 'session-1',
    eventId: 'event-1',
    title: 'Where rates go next',
    description: '',
    startsAt: '2099-03-18T13:00:00Z',
    endsAt: '2099-03-18T13:45:00Z',
    room: 'Main Hall',
    speakerIds: [],
    presentations: [],
    ...overrides,
  };
}

export function createPresentation(overrides) {
  return {
    id: 'presentation-1',
    sessionId: 'session-1',
    title: 'Rates outlook',
    mimeType: 'application/pdf',
    fileExtension: 'pdf',
    fileUrl: '/presentations/presentation-1/file',
    pageCount: 2,
    downloadSizeBytes: 2_400_000,
    ...overrides,
  };
}

/** Sets the responses that the screens of one event request. */
export function serveEvent(
  server,
  {event = createEvent(), sessions = [], speakers = [], starredSessions = []} = {},
) {
  server.setResponse(`GET /events/${event.id}`, event);
  server.setResponse(`GET /events/${event.id}/agenda`, {event, sessions, speakers});
  server.setResponse('GET /me/starred-sessions', {sessions: starredSessions});
}
