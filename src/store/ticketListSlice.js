import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} DownloadState
 * @property {import('../services/api/generated/schema').EventSummary} event
 * @property {number} conflictCount
 * @property {number} syncToken
 * @property {number} downloadTime Epoch milliseconds, by the device's clock.
 * @property {number} clockOffsetMs The server's clock minus the device's.
 */

const ticketListSlice = createSlice({
  name: 'ticketLists',
  initialState: {},
  reducers: {
    ticketListChanged(lists, {payload: list}) {
      lists[list.event.id] = list;
    },
  },
  selectors: {
    /** @returns {(import('../services/checkin/ticketList').TicketList & DownloadState) | undefined} */
    selectTicketList: (lists, eventId) => lists[eventId],
  },
});

export const {ticketListChanged} = ticketListSlice.actions;
export const {selectTicketList} = ticketListSlice.selectors;
export default ticketListSlice;
