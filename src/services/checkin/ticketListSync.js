import {selectToken} from '../../store/sessionSlice';
import {selectTicketList} from '../../store/ticketListSlice';
import {MINUTE_MS, SECOND_MS} from '../../utils/dates';
import {sendRequest} from '../api/request';
import {EMPTY_TICKET_LIST} from './ticketList';
import {loadTicketList, storeTickets} from './ticketListStorage';

const FIRST_DOWNLOAD_TIMEOUT_MS = MINUTE_MS;
// The error of a clock offset is up to half of the round trip that measured it.
const MAX_CLOCK_ROUND_TRIP_MS = 2 * SECOND_MS;

async function fetchPages(dispatch, eventId, since) {
  const url = `/checkin/events/${eventId}/tickets`;
  const timeout = since ? undefined : FIRST_DOWNLOAD_TIMEOUT_MS;
  const pages = [];
  do {
    const params = {since, cursor: pages.at(-1)?.nextCursor};
    const requestTime = Date.now();
    const page = await dispatch(sendRequest({url, params, timeout}));
    pages.push({...page, requestTime, roundTripMs: Date.now() - requestTime});
  } while (pages.at(-1).nextCursor);
  return pages;
}

function estimateClockOffset({serverTime, requestTime, roundTripMs}, previousOffsetMs) {
  const offsetMs = Math.round(Date.parse(serverTime) - (requestTime + roundTripMs / 2));
  return roundTripMs <= MAX_CLOCK_ROUND_TRIP_MS ? offsetMs : (previousOffsetMs ?? offsetMs);
}

/** Downloads the event's ticket list, or what has changed since the previous download. */
export function synchronizeTicketList(eventId) {
  return async (dispatch, getState) => {
    const bearerToken = selectToken(getState());
    const storedList = await dispatch(loadTicketList(eventId));
    const pages = await fetchPages(dispatch, eventId, storedList?.syncToken);
    if (bearerToken !== selectToken(getState())) {
      return;
    }

    const list = selectTicketList(getState(), eventId) ?? EMPTY_TICKET_LIST;
    const {event, conflictCount, syncToken, requestTime: downloadTime} = pages[0];
    const clockOffsetMs = estimateClockOffset(pages.at(-1), list.clockOffsetMs);
    const downloadState = {event, conflictCount, syncToken, downloadTime, clockOffsetMs};
    const tickets = pages.flatMap(page => page.items);
    await dispatch(storeTickets({...list, ...downloadState}, tickets));
  };
}

/** Applies the non-null `tickets` of a response, in case the network fails before the next download. */
export function updateTicketList(eventId, tickets) {
  return async (dispatch, getState) => {
    await dispatch(loadTicketList(eventId));
    const list = selectTicketList(getState(), eventId);
    if (list) {
      await dispatch(storeTickets(list, tickets.filter(Boolean)));
    }
  };
}
