// This module has no imports, so that the benchmark can run it in Node without a bundler.

/** @typedef {import('../api/generated/schema').CheckinTicket} Ticket */
/** @typedef {{ticketsById: Record<string, Ticket>, idsByCode: Record<string, string>}} TicketIndex */

/**
 * An event's tickets as the server last reported them. An update copies and stores only `changes`,
 * which is folded into `snapshot` when it outgrows MAX_CHANGE_COUNT.
 *
 * @typedef {object} TicketList
 * @property {TicketIndex} snapshot
 * @property {number} snapshotTime Identifies the snapshot to which `changes` apply.
 * @property {TicketIndex} changes
 * @property {Record<Ticket['status'], number>} statusCounts
 */

/**
 * @typedef {object} QueuedScan
 * @property {string} scanId
 * @property {string} ticketCode
 * @property {string} scannedAt By the server's clock.
 * @property {'admitted' | 'refused' | 'undone'} decision
 */

export const MAX_CHANGE_COUNT = 500;

const EMPTY_INDEX = {ticketsById: {}, idsByCode: {}};
const REASONS_BY_STATUS = {held: 'unpaid', cancelled: 'cancelled'};

/** @type {TicketList} */
export const EMPTY_TICKET_LIST = {
  snapshot: EMPTY_INDEX,
  snapshotTime: 0,
  changes: EMPTY_INDEX,
  statusCounts: {held: 0, confirmed: 0, checked_in: 0, cancelled: 0},
};

function combineIndexes(index, newerIndex) {
  return {
    ticketsById: {...index.ticketsById, ...newerIndex.ticketsById},
    idsByCode: {...index.idsByCode, ...newerIndex.idsByCode},
  };
}

function findTicketById({snapshot, changes}, ticketId) {
  return changes.ticketsById[ticketId] ?? snapshot.ticketsById[ticketId];
}

function findTicketByCode(list, ticketCode) {
  const ticketId = list.changes.idsByCode[ticketCode] ?? list.snapshot.idsByCode[ticketCode];
  const ticket = findTicketById(list, ticketId);
  // A transfer replaces the code, and leaves the old one in the index.
  return ticket?.ticketCode === ticketCode ? ticket : null;
}

function createMutableCopy(list) {
  const changes = combineIndexes(EMPTY_INDEX, list.changes);
  return {...list, changes, statusCounts: {...list.statusCounts}};
}

function setTicket(mutableList, ticket) {
  const previousTicket = findTicketById(mutableList, ticket.id);
  if (previousTicket) {
    mutableList.statusCounts[previousTicket.status] -= 1;
  }
  mutableList.statusCounts[ticket.status] += 1;
  mutableList.changes.ticketsById[ticket.id] = ticket;
  mutableList.changes.idsByCode[ticket.ticketCode] = ticket.id;
}

/** Keeps the highest revision of each ticket, so that responses may arrive in any order. */
export function mergeTickets(list, tickets) {
  const newList = createMutableCopy(list);
  for (const ticket of tickets) {
    if (ticket.revision > (findTicketById(newList, ticket.id)?.revision ?? 0)) {
      setTicket(newList, ticket);
    }
  }
  if (Object.keys(newList.changes.ticketsById).length <= MAX_CHANGE_COUNT) {
    return newList;
  }
  const snapshot = combineIndexes(newList.snapshot, newList.changes);
  return {...newList, snapshot, snapshotTime: Date.now(), changes: EMPTY_INDEX};
}

/**
 * Returns `list` as it will be once the server has `queuedScans`.
 *
 * @param {QueuedScan[]} queuedScans
 */
export function applyQueuedScans(list, queuedScans) {
  const newList = createMutableCopy(list);
  for (const {ticketCode, scannedAt, decision} of queuedScans) {
    const ticket = findTicketByCode(newList, ticketCode);
    if (decision === 'admitted' && ticket?.status === 'confirmed') {
      setTicket(newList, {...ticket, status: 'checked_in', checkedInAt: scannedAt});
    } else if (decision === 'undone' && ticket?.status === 'checked_in') {
      setTicket(newList, {...ticket, status: 'confirmed', checkedInAt: null});
    }
  }
  return newList;
}

/** Answers like `POST /checkin`, except that another event's code is unknown. */
export function evaluateScan(list, {ticketCode, scannedAt}) {
  const ticket = findTicketByCode(list, ticketCode);
  if (ticket?.status === 'confirmed') {
    return {result: 'checked_in', checkedInAt: scannedAt, ticket};
  }
  if (ticket?.status === 'checked_in') {
    return {result: 'already_checked_in', checkedInAt: ticket.checkedInAt, ticket};
  }
  return {result: 'invalid', reason: ticket ? REASONS_BY_STATUS[ticket.status] : 'unknown', ticket};
}

export function listTickets({snapshot, changes}) {
  return Object.values(snapshot.ticketsById)
    .filter(ticket => !changes.ticketsById[ticket.id])
    .concat(Object.values(changes.ticketsById));
}
