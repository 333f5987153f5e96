export const TICKET_CODE_LENGTH = 12;

/** Returns the stored form of a Crockford base32 code in any letter case and grouping. */
export function normalizeTicketCode(text) {
  return text.replace(/[\W_]/g, '').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** "7KQ2-M9XD-4TVB" */
export function formatTicketCode(ticketCode) {
  return ticketCode.replace(/.{4}(?=.)/g, '$&-');
}
