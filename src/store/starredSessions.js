import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {showToast} from '../components/feedback/toast';
import {api} from '../services/api';
import {entryQueued, selectOutboxEntries} from './outboxSlice';

const ENTRY_TYPE = 'star';

function applyStarChange(sessions, {session, isStarred}) {
  const otherSessions = sessions.filter(({id}) => id !== session.id);
  return (isStarred ? [...otherSessions, session] : otherSessions).sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
}

export function queueStarChange({id, eventId, title, startsAt, endsAt, room}, isStarred) {
  // The payload holds what a reminder needs, so that a star made offline gets one too.
  const session = {id, eventId, title, startsAt, endsAt, room};
  return entryQueued({type: ENTRY_TYPE, payload: {session, isStarred}});
}

/** @type {import('./outboxHandlers').OutboxHandler} */
export const starOutboxHandler = {
  sendEntries([{payload: change}]) {
    return async dispatch => {
      const endpoint = change.isStarred ? api.endpoints.starSession : api.endpoints.unstarSession;
      await dispatch(endpoint.initiate({sessionId: change.session.id}, {track: false})).unwrap();
      // The entry leaves the outbox before the refetch finishes.
      dispatch(
        api.util.updateQueryData('getStarredSessions', undefined, response => {
          response.sessions = applyStarChange(response.sessions, change);
        }),
      );
    };
  },
  reportRefusal([{payload: change}]) {
    return () =>
      showToast({
        message: `“${change.session.title}” is no longer on the agenda.`,
        tone: 'warning',
      });
  },
};

const selectStarsResult = api.endpoints.getStarredSessions.select();

const selectQueuedChanges = createSelector(
  selectOutboxEntries,
  entries => entries.filter(entry => entry.type === ENTRY_TYPE).map(entry => entry.payload),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** The starred sessions of every event by start time, including the changes in the outbox. */
export const selectStarredSessions = createSelector(
  [state => selectStarsResult(state).data, selectQueuedChanges],
  (response, changes) => changes.reduce(applyStarChange, response?.sessions ?? []),
);

export const selectStarredSessionIds = createSelector(
  selectStarredSessions,
  sessions => new Set(sessions.map(session => session.id)),
);
