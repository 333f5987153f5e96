import {isFuture} from '../../../utils/dates';

export function isEventClosed({cancelledAt, endsAt}, now) {
  return Boolean(cancelledAt) || !isFuture(endsAt, now);
}

/** @returns {'closed' | 'scheduled' | 'open'} */
export function getSaleStatus(event, {salesStartAt, salesEndAt}, now) {
  if (isEventClosed(event, now) || (salesEndAt && !isFuture(salesEndAt, now))) {
    return 'closed';
  }
  return isFuture(salesStartAt, now) ? 'scheduled' : 'open';
}
