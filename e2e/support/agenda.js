const SESSION_DURATION_MS = 45 * 60 * 1000;

export function createSession(db, event, {startsAt = event.startsAt, ...overrides} = {}) {
  return db.insertRow('agenda_sessions', {
    eventId: event.id,
    title: 'Where rates go next',
    startsAt,
    endsAt: new Date(new Date(startsAt).getTime() + SESSION_DURATION_MS),
    room: 'Main Hall',
    ...overrides,
  });
}
