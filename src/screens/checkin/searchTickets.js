import {listTickets} from '../../services/checkin/ticketList';
import {normalizeSearchText} from '../../utils/text';

// `matchesSearch` would normalize every name again for each keystroke.
const searchTextsByTicket = new WeakMap();

function getSearchText(ticket) {
  if (!searchTextsByTicket.has(ticket)) {
    searchTextsByTicket.set(ticket, normalizeSearchText(ticket.holderName).replace(/ /g, ''));
  }
  return searchTextsByTicket.get(ticket);
}

/** Returns the tickets whose holder's name contains each word of `query`, sorted by that name. */
export function searchTickets(list, query) {
  const words = normalizeSearchText(query).split(' ');
  return listTickets(list)
    .filter(ticket => words.every(word => getSearchText(ticket).includes(word)))
    .map(ticket => ({ticket, sortKey: `${getSearchText(ticket)} ${ticket.id}`}))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ticket}) => ticket);
}
