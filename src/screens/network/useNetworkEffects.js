import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {useScheduledReminders} from '../../hooks/useScheduledReminders';
import {useGetCardQuery, useGetContactOverviewQuery} from '../../services/api';
import {selectConnectionEdits} from '../../store/connectionOutbox';

function createReminder({connectionId, contactName, followUpAt}) {
  return {
    id: connectionId,
    title: `Follow up with ${contactName}`,
    body: 'Open your notes and get in touch.',
    timestamp: Date.parse(followUpAt),
    data: {path: `/contacts/${connectionId}`},
  };
}

/** Returns the reminders of the saved `followUps`, overridden by the unsent `edits`. */
function buildReminders(followUps, edits) {
  const followUpsById = new Map();
  for (const {id, contact, followUpAt} of followUps) {
    followUpsById.set(id, {connectionId: id, contactName: contact.name, followUpAt});
  }
  for (const {payload} of edits.filter(edit => edit.payload.field === 'followUpAt')) {
    followUpsById.set(payload.connectionId, {...payload, followUpAt: payload.value});
  }
  return [...followUpsById.values()].filter(({followUpAt}) => followUpAt).map(createReminder);
}

/** Caches the business card for offline use, and keeps the follow-up reminders scheduled. */
export function useNetworkEffects() {
  useGetCardQuery();
  const followUps = useGetContactOverviewQuery().data?.followUps;
  const edits = useSelector(selectConnectionEdits, shallowEqual);

  const reminders = useMemo(
    () => followUps && buildReminders(followUps, edits),
    [edits, followUps],
  );
  useScheduledReminders('follow-up', reminders);
}
