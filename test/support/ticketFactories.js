import {MINUTE_MS} from '../../src/utils/dates';
import {createEvent, createTicketType} from './eventFactories';

export function createTicket(overrides) {
  return {
    id: 'ticket-1',
    registrationId: 'registration-1',
    ticketTypeName: 'Member pass',
    seatNumber: 1,
    seatCount: 1,
    status: 'confirmed',
    holderName: 'Amara Okafor',
    ticketCode: '7KQ2M9XD4TVB',
    isHolder: true,
    isListed: false,
    checkedInAt: null,
    priceCents: 24900,
    currency: 'USD',
    changeDeadline: createEvent().startsAt,
    cancellationDeadline: null,
    ...overrides,
  };
}

export function createMyTickets({tickets = [], ...overrides} = {}) {
  return {
    events: tickets.length > 0 ? [{event: createEvent(), tickets, paymentIds: {}}] : [],
    unpaidRegistrations: [],
    waitlistEntries: [],
    ...overrides,
  };
}

export function createRegistration(overrides) {
  return {
    id: 'registration-1',
    event: createEvent(),
    ticketTypeName: 'Member pass',
    quantity: 1,
    totalCents: 24900,
    currency: 'USD',
    status: 'pending_payment',
    isPaymentPending: false,
    holdExpiresAt: new Date(Date.now() + 15 * MINUTE_MS).toISOString(),
    invoice: null,
    tickets: [createTicket({status: 'held'})],
    ...overrides,
  };
}

export function createRegistrationOptions({ticketType, ...overrides} = {}) {
  return {
    event: createEvent(),
    refundDeadline: null,
    restriction: null,
    acceptsInvoice: false,
    ticketTypes: [createTicketType({restriction: null, waitlistEntry: null, ...ticketType})],
    ...overrides,
  };
}
