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

/** Prints one slide to a PDF with `blankPage`, and uploads it to `session` as `staffClient`. */
export async function uploadPdf(blankPage, staffClient, session) {
  await blankPage.setContent('<h1>Rates outlook</h1>');
  const file = {name: 'slides.pdf', mimeType: 'application/pdf', buffer: await blankPage.pdf()};
  const response = await blankPage.request.post(`/staff/sessions/${session.id}/presentations`, {
    headers: staffClient.headers,
    multipart: {title: 'Rates outlook', file},
    failOnStatusCode: true,
  });
  return response.json();
}
