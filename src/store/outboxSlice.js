import {createEntityAdapter, createSlice, nanoid} from '@reduxjs/toolkit';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id The server deduplicates on it.
 * @property {string} type A key of `OUTBOX_HANDLERS`.
 * @property {string} queueKey Entries with the same key are sent in order.
 * @property {object} payload
 * @property {'queued' | 'sending' | 'failed'} status
 * @property {number} attemptCount
 * @property {number} position Restores the order after a restart.
 * @property {string} createdAt
 * @property {string} [errorMessage] Why a failed entry failed.
 */

const adapter = createEntityAdapter({
  sortComparer: (left, right) => left.position - right.position,
});

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: adapter.getInitialState(),
  reducers: {
    entryQueued: {
      prepare: ({id = nanoid(), type, queueKey = type, payload}) => ({
        payload: {id, type, queueKey, payload, createdAt: new Date().toISOString()},
      }),
      reducer(state, {payload: entry}) {
        const lastPosition = state.entities[state.ids.at(-1)]?.position ?? 0;
        const position = Math.max(Date.parse(entry.createdAt), lastPosition + 1);
        adapter.addOne(state, {...entry, status: 'queued', attemptCount: 0, position});
      },
    },
    entriesRestored: adapter.addMany,
    entriesUpdated(state, {payload: {ids, changes}}) {
      adapter.updateMany(
        state,
        ids.map(id => ({id, changes})),
      );
    },
    entriesRemoved: adapter.removeMany,
  },
});

export const {entryQueued, entriesRestored, entriesUpdated, entriesRemoved} = outboxSlice.actions;
export const {selectAll: selectOutboxEntries, selectById: selectOutboxEntry} = adapter.getSelectors(
  outboxSlice.selectSlice,
);
export default outboxSlice;

/** Counts the changes that the user made. Read markers are queued without the user's knowledge. */
export function selectOutboxCount(state) {
  return selectOutboxEntries(state).filter(entry => entry.type !== 'readMarker').length;
}

export function retryEntry(id) {
  return entriesUpdated({ids: [id], changes: {status: 'queued', attemptCount: 0}});
}
