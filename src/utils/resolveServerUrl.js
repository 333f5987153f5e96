/** The API returns server-relative URLs, such as '/images/<id>'. Other URLs pass through. */
export function resolveServerUrl(serverUrl, url) {
  return url.startsWith('/') ? `${serverUrl}${url}` : url;
}
