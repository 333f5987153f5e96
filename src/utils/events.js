import {formatShortDate, formatTime, formatTimeRange, formatTimeZoneSuffix} from './dates';
import {formatPrice} from './money';

/**
 * Takes an event or a session, and `now` in epoch milliseconds.
 *
 * @returns {'upcoming' | 'inProgress' | 'ended'}
 */
export function getPhase({startsAt, endsAt}, now) {
  if (now < Date.parse(startsAt)) {
    return 'upcoming';
  }
  return now < Date.parse(endsAt) ? 'inProgress' : 'ended';
}

/** "9:00 AM", or "9:00 AM EDT" when the phone is in another time zone. */
export function formatZonedTime(instant, timeZone) {
  return formatTime(instant, timeZone) + formatTimeZoneSuffix(instant, timeZone);
}

/** "Mar 18, 9:00 AM" in the event's time zone, with the year unless it is the current one. */
export function formatEventInstant(instant, {timezone}) {
  return `${formatShortDate(instant, timezone)}, ${formatZonedTime(instant, timezone)}`;
}

/** "9:00 AM – 9:45 AM", with the time zone under the same condition. */
export function formatZonedTimeRange({startsAt, endsAt}, timeZone) {
  return formatTimeRange(startsAt, endsAt, timeZone) + formatTimeZoneSuffix(endsAt, timeZone);
}

/**
 * Summarizes the `offers` that have seats. Returns null if none has.
 *
 * @param {import('../services/api/generated/schema').TicketOffer[]} offers
 */
export function summarizeOffers(offers) {
  const availableOffers = offers
    .filter(offer => offer.remainingCount > 0)
    .sort((left, right) => left.priceCents - right.priceCents);
  if (availableOffers.length === 0) {
    return null;
  }

  const {priceCents, currency} = availableOffers[0];
  return {
    lowestPrice: formatPrice(priceCents, currency),
    isStartingPrice: priceCents > 0 && availableOffers.at(-1).priceCents > priceCents,
    remainingCount: availableOffers.reduce((total, offer) => total + offer.remainingCount, 0),
  };
}

/** "Free", "$45", "From $45" or "Sold out". Null when nothing is on sale. */
export function formatOffers(offers) {
  const summary = summarizeOffers(offers);
  if (!summary) {
    return offers.length > 0 ? 'Sold out' : null;
  }
  return summary.isStartingPrice ? `From ${summary.lowestPrice}` : summary.lowestPrice;
}
