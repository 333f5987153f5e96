const CARD_PATH = /^\/cards\/([\w-]+)\/?(\?.*)?$/;
const TICKET_CODE = /^[0-9A-HJKMNP-TV-Z]{12}$/;

/**
 * Classifies the text of a QR code. `serverUrls` are the addresses of this organization's server.
 *
 * @returns {{kind: 'card' | 'membership' | 'ticket' | 'unknown', cardToken?: string}}
 */
export function parseScannedCode(text, serverUrls) {
  if (TICKET_CODE.test(text.replaceAll('-', ''))) {
    return {kind: 'ticket'};
  }

  const serverUrl = serverUrls.find(url => text.startsWith(`${url}/`));
  const path = serverUrl ? text.slice(serverUrl.length) : '';
  const cardToken = path.match(CARD_PATH)?.[1];
  if (cardToken) {
    return {kind: 'card', cardToken};
  }
  return {kind: path.startsWith('/memberships/') ? 'membership' : 'unknown'};
}
