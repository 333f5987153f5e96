// Times what the app computes for one offline scan, against a small and a tenfold ticket list.
import {randomBytes, randomUUID} from 'node:crypto';

import {
  applyQueuedScans,
  EMPTY_TICKET_LIST,
  evaluateScan,
  mergeTickets,
} from '../../src/services/checkin/ticketList.js';

const TICKET_COUNTS = [2000, 20000];
const SCAN_COUNT = 200;
const ROUND_COUNT = 15;

function createTicket() {
  const ticketCode = randomBytes(6).toString('hex').toUpperCase();
  return {id: randomUUID(), revision: 1, ticketCode, status: 'confirmed'};
}

/** Returns the mean microseconds per scan, as the outbox grows to SCAN_COUNT entries. */
function measureRound(list, tickets) {
  const scannedAt = new Date().toISOString();
  const queuedScans = [];
  const startTime = performance.now();
  for (let index = 0; index < tickets.length; index += tickets.length / SCAN_COUNT) {
    const scan = {ticketCode: tickets[index].ticketCode, scannedAt, decision: 'admitted'};
    const {result} = evaluateScan(applyQueuedScans(list, queuedScans), scan);
    if (result !== 'checked_in') {
      throw new Error(`Scan of ${scan.ticketCode} returned ${result}`);
    }
    queuedScans.push(scan);
  }
  return ((performance.now() - startTime) * 1000) / SCAN_COUNT;
}

function measureFastestRound(ticketCount) {
  const tickets = Array.from({length: ticketCount}, createTicket);
  const list = mergeTickets(EMPTY_TICKET_LIST, tickets);
  return Math.min(...Array.from({length: ROUND_COUNT}, () => measureRound(list, tickets)));
}

const durations = TICKET_COUNTS.map(measureFastestRound);
const summaries = TICKET_COUNTS.map(
  (count, index) => `${durations[index].toFixed(0)} µs with ${count.toLocaleString('en')} tickets`,
);
const ratio = (durations[1] / durations[0]).toFixed(2);
console.log(`${summaries.join(', ')}: ratio ${ratio} (target: at most 2)`);
