import {createSelector} from '@reduxjs/toolkit';

import {showToast} from '../../components/feedback/toast';
import {entryQueued, selectOutboxEntries} from '../../store/outboxSlice';
import {selectTicketList} from '../../store/ticketListSlice';
import {formatCount} from '../../utils/text';
import {invalidateTag} from '../api';
import {sendRequest} from '../api/request';
import {applyQueuedScans} from './ticketList';
import {updateTicketList} from './ticketListSync';

const getQueueKey = eventId => `checkin/${eventId}`;

/** @param {import('./ticketList').QueuedScan} scan */
export function queueScan(eventId, scan) {
  return entryQueued({type: 'checkin', queueKey: getQueueKey(eventId), payload: {eventId, scan}});
}

export const selectQueuedScans = createSelector(
  [selectOutboxEntries, (state, eventId) => getQueueKey(eventId)],
  (entries, queueKey) =>
    entries.filter(entry => entry.queueKey === queueKey).map(entry => entry.payload.scan),
);

/** The event's ticket list, including the scans in the outbox. */
export const selectLocalTicketList = createSelector(
  [selectTicketList, selectQueuedScans],
  (list, queuedScans) => (list ? applyQueuedScans(list, queuedScans) : null),
);

/** @type {import('../../store/outboxHandlers').OutboxHandler} */
export const scanOutboxHandler = {
  batchSize: 200,
  sendEntries(entries) {
    const {eventId} = entries[0].payload;
    const scans = entries
      .map(entry => entry.payload.scan)
      .map(({decision, ...scan}) => ({...scan, isAdmitted: decision === 'admitted'}));

    return async dispatch => {
      const {results, newConflictCount} = await dispatch(
        sendRequest({url: '/checkin/batch', method: 'POST', body: {eventId, scans}}),
      );
      const tickets = results.map(result => result.ticket);
      await dispatch(updateTicketList(eventId, tickets));
      dispatch(invalidateTag('checkin'));
      if (newConflictCount > 0) {
        const conflicts = formatCount(newConflictCount, 'conflict');
        showToast({message: `Check-ins synced with ${conflicts}.`, tone: 'warning'});
      }
    };
  },
  reportRefusal(entries, error) {
    const message = `${formatCount(entries.length, 'scan')} couldn’t be saved. ${error.message}`;
    return () => showToast({message, tone: 'danger'});
  },
};
