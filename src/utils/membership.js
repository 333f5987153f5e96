import {countDaysBetween, formatCalendarDate, getDayKey} from './dates';
import {formatPrice} from './money';
import {formatCount} from './text';

const DAYS_PER_YEAR = 365;

/** @typedef {import('../services/api/generated/schema').MembershipDetail} Membership */

/**
 * Returns `membership` with the `status` and `statusDate` that apply at `instant`, from the
 * server's boundary dates. A phone clock that is behind the server's never restores a status.
 *
 * @param {Membership} membership
 * @returns {Membership}
 */
export function applyBoundaryDates(membership, instant) {
  const {expiryDate, graceEndDate, statusDate, timezone} = membership;
  const today = getDayKey(instant, timezone);
  if (today <= statusDate) {
    return membership;
  }
  if (expiryDate === null || today <= expiryDate) {
    return {...membership, statusDate: today};
  }
  return {...membership, statusDate: today, status: today <= graceEndDate ? 'grace' : 'expired'};
}

export function hasMemberRights({status}) {
  return status === 'active' || status === 'grace';
}

export function isLifetime({status, expiryDate}) {
  return status === 'active' && expiryDate === null;
}

export function isRenewalOpen({renewalStartDate, statusDate}) {
  return renewalStartDate !== null && statusDate >= renewalStartDate;
}

/** "Valid through Apr 4, 2027", "Expired Apr 4, 2026", "Lifetime member" or "Awaiting payment". */
export function formatValidity({status, expiryDate}) {
  if (expiryDate === null) {
    return status === 'pending' ? 'Awaiting payment' : 'Lifetime member';
  }
  const nonBreakingDate = formatCalendarDate(expiryDate).replaceAll(' ', '\u00a0');
  return `${status === 'active' ? 'Valid through' : 'Expired'} ${nonBreakingDate}`;
}

/** "Expires in 20 days", "Expires today" or "Expired 3 days ago". */
export function formatExpiryCountdown({expiryDate, statusDate}) {
  const dayCount = countDaysBetween(statusDate, expiryDate);
  if (dayCount < -DAYS_PER_YEAR) {
    return 'Expired over a year ago';
  }
  if (dayCount < 0) {
    return `Expired ${formatCount(-dayCount, 'day')} ago`;
  }
  return dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`;
}

/** "$180 a year", "Free" or "Not for sale". */
export function formatDues({priceCents, currency}) {
  if (priceCents === null) {
    return 'Not for sale';
  }
  const price = formatPrice(priceCents, currency);
  return priceCents === 0 ? price : `${price} a year`;
}
