import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {showToast} from '../components/feedback/toast';
import {api, invalidateTag} from '../services/api';
import {sendRequest} from '../services/api/request';
import {SECOND_MS} from '../utils/dates';
import {isRefusal} from '../utils/errors';
import {selectIsOnline} from './connectivitySlice';
import {entriesRemoved, entryQueued, selectOutboxEntries} from './outboxSlice';

// Two people are waiting on a scan, so a slow network queues it instead.
const CARD_SCAN_TIMEOUT_MS = 4 * SECOND_MS;

export const selectConnectionEdits = createSelector(
  selectOutboxEntries,
  entries => entries.filter(entry => entry.type === 'connectionEdit'),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

function applyFollowUp(followUps, connection) {
  return [...followUps.filter(({id}) => id !== connection.id), connection]
    .filter(({contact, followUpAt}) => followUpAt && !contact.isDeleted)
    .sort((left, right) => Date.parse(left.followUpAt) - Date.parse(right.followUpAt));
}

const selectOverviewResult = api.endpoints.getContactOverview.select();

/** The connections with a follow-up, including the edits in the outbox. Undefined until loaded. */
export const selectFollowUps = createSelector(
  [state => selectOverviewResult(state).data?.followUps, selectConnectionEdits],
  (followUps, edits) =>
    followUps &&
    edits
      .filter(({payload}) => payload.field === 'followUpAt')
      .map(({payload}) => ({...payload.connection, followUpAt: payload.value}))
      .reduce(applyFollowUp, followUps),
);

export function selectQueuedScanCount(state) {
  return selectOutboxEntries(state).filter(entry => entry.type === 'cardScan').length;
}

function saveConnection(request) {
  return async dispatch => {
    const connection = await dispatch(sendRequest(request));
    // This also replaces the offline copy, so that a later offline edit starts from these notes.
    await dispatch(
      api.util.upsertQueryData('getConnection', {connectionId: connection.id}, connection),
    );
    // The entry leaves the outbox before the refetch finishes.
    dispatch(
      api.util.updateQueryData('getContactOverview', undefined, overview => {
        overview.followUps = applyFollowUp(overview.followUps, connection);
      }),
    );
    dispatch(invalidateTag('connections'));
    return connection;
  };
}

function sendCardScan(body, options) {
  return saveConnection({url: '/connections', method: 'POST', body, ...options});
}

/** Resolves with the connection, or with null if the scan was queued. Rejects with a refusal. */
export function submitCardScan(cardToken) {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      try {
        return await dispatch(sendCardScan({cardToken}, {timeout: CARD_SCAN_TIMEOUT_MS}));
      } catch (error) {
        if (isRefusal(error)) {
          throw error;
        }
      }
    }
    dispatch(entryQueued({id: `card-scan-${cardToken}`, type: 'cardScan', payload: {cardToken}}));
    return null;
  };
}

/** Queues `value` for `field`, which is 'notes', 'tags', 'metAtEvent' or 'followUpAt'. */
export function editConnection(connection, field, value) {
  return (dispatch, getState) => {
    const supersededIds = selectConnectionEdits(getState())
      .filter(({payload}) => payload.connection.id === connection.id && payload.field === field)
      .map(entry => entry.id);

    dispatch(entryQueued({type: 'connectionEdit', payload: {connection, field, value}}));
    dispatch(entriesRemoved(supersededIds));
  };
}

/** @type {import('./outboxHandlers').OutboxHandler} */
export const cardScanHandler = {
  sendEntries: ([{payload, createdAt}]) => sendCardScan({...payload, scannedAt: createdAt}),
  reportRefusal: (entries, error) => () =>
    showToast({message: `A card you scanned wasn’t added. ${error.message}`, tone: 'danger'}),
};

/** @type {import('./outboxHandlers').OutboxHandler} */
export const connectionEditHandler = {
  sendEntries([{payload}]) {
    const {connection, field, value} = payload;
    const body = field === 'metAtEvent' ? {metAtEventId: value?.id ?? null} : {[field]: value};
    return saveConnection({url: `/connections/${connection.id}`, method: 'PATCH', body});
  },
  reportRefusal([{payload}], error) {
    const message = `Your change to ${payload.connection.contact.name} wasn’t saved. ${error.message}`;
    return () => showToast({message, tone: 'danger'});
  },
};
