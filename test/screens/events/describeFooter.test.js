import {describeFooter} from '../../../src/screens/events/detail/describeFooter';
import {createEvent, createPeriod, createTicketType} from '../../support/eventFactories';

const PAST_INSTANT = '2020-01-01T00:00:00Z';

function describeEvent(overrides) {
  return describeFooter(createEvent(overrides), Date.now());
}

test.each([
  ['Register', {}],
  ['Show ticket', {viewerState: 'registered'}],
  ['Resume payment', {viewerState: 'held'}],
  ['View invoice', {viewerState: 'invoiced'}],
  ['Claim your seat', {viewerState: 'offered'}],
  ['View waitlist', {viewerState: 'waitlisted'}],
  ['Join waitlist', {ticketTypes: [createTicketType({remainingCount: 0})]}],
  ['People you met', {viewerState: 'registered', ...createPeriod(-60)}],
])('the footer offers “%s”', (expectedLabel, overrides) => {
  expect(describeEvent(overrides).action.label).toBe(expectedLabel);
});

test.each([
  ['This event was cancelled', {cancelledAt: PAST_INSTANT, viewerState: 'registered'}],
  ['Draft preview', {published: false}],
  ['This event has ended', createPeriod(-60)],
  [
    'This event is sold out',
    {...createPeriod(-10), ticketTypes: [createTicketType({remainingCount: 0})]},
  ],
  ['Registration isn’t open', {ticketTypes: []}],
  ['Registration has closed', {ticketTypes: [createTicketType({salesEndAt: PAST_INSTANT})]}],
  [
    'Registration opens Jan 4 at 10:00 PM',
    {ticketTypes: [createTicketType({salesStartAt: '2099-01-05T03:00:00Z'})]},
  ],
])('the footer says “%s”', (expectedTitle, overrides) => {
  expect(describeEvent(overrides).banner.title).toContain(expectedTitle);
});

test('registration stays open while the event is in progress', () => {
  expect(describeEvent(createPeriod(-10)).action.label).toBe('Register');
});

test('the starting price ignores sold-out ticket types', () => {
  const ticketTypes = [
    createTicketType({priceCents: 19900, remainingCount: 0}),
    createTicketType({priceCents: 34900}),
    createTicketType({priceCents: 24900}),
  ];

  expect(describeEvent({ticketTypes})).toMatchObject({caption: 'From', value: '$249'});
});
