const FORMER_NAMES = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isSupported(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat(undefined, {timeZone}));
  } catch {
    return false;
  }
}

/**
 * Returns a name for `timeZone` that Intl accepts, or 'UTC'. Hermes throws a RangeError for a name
 * that the operating system does not list, and that list can be older than the server's.
 */
export function resolveTimeZone(timeZone) {
  return [timeZone, FORMER_NAMES[timeZone]].filter(Boolean).find(isSupported) ?? 'UTC';
}
