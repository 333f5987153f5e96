import {createEvent, createTicketType} from './eventFactories';

export function createDashboard(overrides) {
  return {
    members: {
      activeCount: 4862,
      newCount: 64,
      graceCount: 131,
      renewalRate: 0.87,
      renewalsDue: [{month: '2027-03-01', value: 212}],
    },
    revenue: [],
    events: [],
    remainingSetupSteps: [],
    ...overrides,
  };
}

export function createStaffEvent(overrides) {
  return createEvent({
    coverImageId: null,
    allowsInvoice: false,
    changeDeadline: null,
    refundDeadline: null,
    ticketTypes: [createTicketType({sold: 40, capacity: 100})],
    soldCount: 40,
    capacity: 100,
    ticketCount: 40,
    checkedInCount: 0,
    sessionCount: 0,
    speakerCount: 0,
    hasRegistrations: true,
    defaultCurrency: 'USD',
    revenue: [],
    ...overrides,
  });
}
