/** @returns {'closed' | 'scheduled' | 'open'} */
export function getSaleStatus(event, {salesStartAt, salesEndAt}, now) {
  const hasPassed = instant => Date.parse(instant) <= now;

  if (event.cancelledAt || hasPassed(event.endsAt) || (salesEndAt && hasPassed(salesEndAt))) {
    return 'closed';
  }
  return salesStartAt && !hasPassed(salesStartAt) ? 'scheduled' : 'open';
}
