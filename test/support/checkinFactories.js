export const TICKET_CODE = '7KQ2M9XD4TVB';
export const TICKET_LIST_ROUTE = 'GET /checkin/events/event-1/tickets';

export function createCheckinTicket(overrides) {
  return {
    id: 'ticket-1',
    revision: 1,
    ticketCode: TICKET_CODE,
    status: 'confirmed',
    checkedInAt: null,
    holderName: 'Tomás Reyes',
    holderEmail: 'reyes@example.org',
    ticketTypeName: 'Member pass',
    seatNumber: 1,
    seatCount: 2,
    ...overrides,
  };
}

export function createOtherTickets(count) {
  return Array.from({length: count}, (_, index) =>
    createCheckinTicket({id: `other-${index}`, ticketCode: `C${index}`, holderName: 'Ben Adeyemi'}),
  );
}

export function createTicketListPage(items, overrides) {
  return {
    items,
    nextCursor: null,
    event: {id: 'event-1', title: 'Annual Summit', timezone: 'America/New_York'},
    conflictCount: 0,
    serverTime: new Date().toISOString(),
    syncToken: 100,
    ...overrides,
  };
}

export function createCheckinResponse() {
  const checkedInAt = new Date().toISOString();
  const ticket = createCheckinTicket({revision: 2, status: 'checked_in', checkedInAt});
  return {result: 'checked_in', attendeeName: ticket.holderName, checkedInAt, reason: null, ticket};
}
