const LINK_PREFIX = /^(lapel:\/+|https?:\/\/[^/]+\/?)/i;

/** Returns `/events/1` for both `lapel://events/1` and `https://example.org/events/1#agenda`. */
export function getLinkPath(url) {
  return url.replace(LINK_PREFIX, '/').split('#')[0];
}
