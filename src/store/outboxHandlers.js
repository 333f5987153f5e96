import {messageOutboxHandler} from '../services/chat/messageOutbox';
import {readMarkerOutboxHandler} from '../services/chat/readMarkerOutbox';
import {scanOutboxHandler} from '../services/checkin/scanOutbox';
import {cardScanHandler, connectionEditHandler} from './connectionOutbox';
import {starOutboxHandler} from './starredSessions';

/**
 * @typedef {object} OutboxHandler
 * @property {(entries: import('./outboxSlice').OutboxEntry[]) => Function} sendEntries Returns a
 *   thunk that resolves once the server has accepted `entries`, or rejects with an ApiError.
 * @property {number} [batchSize] The maximum length of `entries`; 1 by default.
 * @property {number} [intervalMs] The queue's pause after each accepted batch; 0 by default.
 * @property {number} [maxAttempts] With it, an entry is marked failed after that many attempts or a
 *   refusal. Without it, an entry is retried until the server accepts or refuses it.
 * @property {(entries: object[], error: object) => Function} [reportRefusal] Returns a thunk that
 *   tells the user of entries that a refusal removed.
 */

/** @type {Record<string, OutboxHandler>} */
export const OUTBOX_HANDLERS = {
  message: messageOutboxHandler,
  cardScan: cardScanHandler,
  checkin: scanOutboxHandler,
  connectionEdit: connectionEditHandler,
  readMarker: readMarkerOutboxHandler,
  star: starOutboxHandler,
};
