import {isFuture} from '../../../utils/dates';

const MAX_PAID_QUANTITY = 5;

export function isAvailable(ticketType) {
  return !ticketType.restriction && ticketType.remainingCount > 0;
}

export function hasOpenWaitlist(ticketType, event) {
  return !ticketType.restriction && ticketType.remainingCount === 0 && isFuture(event.startsAt);
}

export function getMaxQuantity({priceCents, remainingCount}) {
  return priceCents === 0 ? 1 : Math.min(MAX_PAID_QUANTITY, remainingCount);
}

/** Returns the ticket type `preferredId`, or else the one that the user most likely wants. */
export function selectTicketType(ticketTypes, preferredId) {
  return (
    ticketTypes.find(ticketType => ticketType.id === preferredId) ??
    ticketTypes.find(ticketType => ticketType.waitlistEntry?.offerExpiresAt) ??
    ticketTypes.find(ticketType => ticketType.waitlistEntry) ??
    ticketTypes.find(isAvailable) ??
    ticketTypes.find(ticketType => !ticketType.restriction) ??
    ticketTypes[0]
  );
}
