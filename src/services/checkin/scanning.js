import {selectIsOnline} from '../../store/connectivitySlice';
import {SECOND_MS} from '../../utils/dates';
import {isRefusal} from '../../utils/errors';
import {sendRequest} from '../api/request';
import {queueScan, selectLocalTicketList, selectQueuedScans} from './scanOutbox';
import {evaluateScan} from './ticketList';
import {loadTicketList} from './ticketListStorage';
import {updateTicketList} from './ticketListSync';

/**
 * `listDownloadTime` is set if the device answered from its ticket list.
 *
 * @typedef {import('../api/generated/schema').CheckinResponse
 *   & {scan: object, listDownloadTime?: number}} ScanOutcome
 */

const SERVER_TIMEOUT_MS = 2 * SECOND_MS;
// Any QR code can be scanned, and a batch of long ones must stay within the body limit.
const MAX_CODE_LENGTH = 64;

function findQueuedChange(state, eventId, ticketCode) {
  return selectQueuedScans(state, eventId).findLast(
    scan => scan.ticketCode === ticketCode && scan.decision !== 'refused',
  );
}

function sendScan(eventId, scan, timeout) {
  return async dispatch => {
    const body = {eventId, ticketCode: scan.ticketCode, scanId: scan.scanId};
    const response = await dispatch(sendRequest({url: '/checkin', method: 'POST', body, timeout}));
    dispatch(updateTicketList(eventId, [response.ticket]));
    return {...response, scan};
  };
}

function answerScanLocally(list, scan) {
  return dispatch => {
    const answer = evaluateScan(list, scan);
    const decision = answer.result === 'checked_in' ? 'admitted' : 'refused';
    dispatch(queueScan(list.event.id, {...scan, decision}));
    return {...answer, scan, listDownloadTime: list.downloadTime};
  };
}

/**
 * Resolves with a ScanOutcome for the normalized `ticketCode`. Rejects if the server refuses the
 * request, or if it does not answer and the device has no ticket list.
 */
export function submitScan(eventId, ticketCode, scanId) {
  return async (dispatch, getState) => {
    await dispatch(loadTicketList(eventId));
    // A download during the request can include this scan's own check-in. A local answer from it
    // would be a refusal, which withdraws that check-in.
    const list = selectLocalTicketList(getState(), eventId);
    const scannedAt = new Date(Date.now() + (list?.clockOffsetMs ?? 0)).toISOString();
    const scan = {scanId, ticketCode: ticketCode.slice(0, MAX_CODE_LENGTH), scannedAt};

    // The server's answer would ignore an admission or undo that is still in the outbox.
    const canServerAnswer =
      selectIsOnline(getState()) && !findQueuedChange(getState(), eventId, ticketCode);
    if (canServerAnswer || !list) {
      try {
        return await dispatch(sendScan(eventId, scan, list ? SERVER_TIMEOUT_MS : undefined));
      } catch (error) {
        if (isRefusal(error) || !list) {
          throw error;
        }
      }
    }
    return dispatch(answerScanLocally(list, scan));
  };
}

/** Withdraws the admission of this device's own `scan`, offline too. */
export function undoScan(eventId, scan) {
  return queueScan(eventId, {...scan, decision: 'undone'});
}

/** Undoes any device's check-in of `ticket`. It needs the server unless the scan is still queued. */
export function undoCheckin(eventId, ticket) {
  return async (dispatch, getState) => {
    const queuedScan = findQueuedChange(getState(), eventId, ticket.ticketCode);
    if (queuedScan) {
      dispatch(undoScan(eventId, queuedScan));
      return;
    }
    const request = {url: `/checkin/tickets/${ticket.id}`, method: 'DELETE'};
    await dispatch(updateTicketList(eventId, [await dispatch(sendRequest(request))]));
  };
}
