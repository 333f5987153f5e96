/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status code, or 0 without a response.
 * @property {string} code
 * @property {string} message Text for the user.
 * @property {Record<string, string>} [fieldErrors]
 */

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export const OFFLINE_ERROR = {
  status: 0,
  code: 'offline',
  message: 'You’re offline. Check your connection and try again.',
};

export const TIMEOUT_ERROR = {
  status: 0,
  code: 'timeout',
  message: 'This is taking too long. Try again.',
};

export const ABORT_ERROR = {status: 0, code: 'aborted', message: 'Stopped before it finished.'};

/** @returns {ApiError} */
export function createResponseError(status, body) {
  // A proxy's error page is not the server's JSON error body.
  return body?.code ? {status, ...body} : {status, code: 'unknown', message: FALLBACK_MESSAGE};
}

/** Returns whether the server rejected the request itself, so that a retry cannot succeed. */
export function isRefusal(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return (
    isClientError && error.code !== 'unknown' && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Returns whether the resource is gone for this user, so that its cached copy must not show. */
export function isInaccessible(error) {
  return (error?.status === 403 || error?.status === 404) && isRefusal(error);
}

/** Returns the user's text for an ApiError, and a generic text for any other exception. */
export function getErrorMessage(error) {
  if (error instanceof Error || error.status === undefined) {
    return FALLBACK_MESSAGE;
  }
  return error.status === 403 ? `Not allowed. ${error.message}` : error.message;
}

/** Returns whether an RTK Query result must show its error. Cached data outlives a failed refetch. */
export function hasBlockingError({currentData, error}) {
  return Boolean(error) && (currentData === undefined || isInaccessible(error));
}
