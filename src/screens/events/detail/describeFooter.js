import {formatDayLabel, formatMonthDay} from '../../../utils/dates';
import {formatZonedTime, getPhase, summarizeOffers} from '../../../utils/events';
import {VIEWER_STATES} from '../viewerStates';
import {getSaleStatus} from './saleStatus';

const REGISTER_ACTION = {label: 'Register', routeName: 'Registration', requiresNetwork: true};
const WAITLIST_ACTION = {...REGISTER_ACTION, label: 'Join waitlist'};
const CONTACTS_ACTION = {label: 'People you met', routeName: 'EventContacts'};

function filterTicketTypes(event, saleStatus, now) {
  return event.ticketTypes.filter(
    ticketType => getSaleStatus(event, ticketType, now) === saleStatus,
  );
}

function describeClosedSales(event, now) {
  const startTimes = filterTicketTypes(event, 'scheduled', now).map(ticketType =>
    Date.parse(ticketType.salesStartAt),
  );
  if (startTimes.length === 0) {
    return event.ticketTypes.length > 0 ? 'Registration has closed.' : 'Registration isn’t open.';
  }
  const opensAt = Math.min(...startTimes);
  const day = formatMonthDay(opensAt, event.timezone);
  return `Registration opens ${day} at ${formatZonedTime(opensAt, event.timezone)}.`;
}

function describeSales(event, now) {
  if (!event.ticketTypes) {
    return {banner: {title: 'Reconnect to see tickets.'}};
  }
  const offers = filterTicketTypes(event, 'open', now);
  if (offers.length === 0) {
    return {banner: {title: describeClosedSales(event, now)}};
  }
  const summary = summarizeOffers(offers);
  if (!summary) {
    // The waitlist closes when the event starts.
    return getPhase(event, now) === 'upcoming'
      ? {caption: 'Tickets', value: 'Sold out', action: WAITLIST_ACTION}
      : {banner: {title: 'This event is sold out.'}};
  }
  const caption = summary.isStartingPrice ? 'From' : 'Tickets';
  return {caption, value: summary.lowestPrice, action: REGISTER_ACTION};
}

/** Returns `{caption, value, action}`, or `{banner}` when the viewer has nothing to do. */
export function describeFooter(event, now) {
  if (event.cancelledAt) {
    return {banner: {tone: 'danger', title: 'This event was cancelled.'}};
  }
  if (!event.published) {
    const message = 'Only staff can see this event until it’s published.';
    return {banner: {tone: 'warning', title: 'Draft preview.', message}};
  }
  const caption = formatDayLabel(event.startsAt, event.timezone);
  if (getPhase(event, now) === 'ended') {
    return event.viewerState === 'registered'
      ? {caption, value: 'Event ended', action: CONTACTS_ACTION}
      : {banner: {title: 'This event has ended.'}};
  }
  if (event.viewerState) {
    const {chip, headline = chip.label, action} = VIEWER_STATES[event.viewerState];
    return {caption, value: headline, action};
  }
  return describeSales(event, now);
}
