import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {useContactList} from '../../hooks/useContactList';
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

/** Caches the card and the contacts for offline use, and schedules the follow-up reminders. */
export function useNetworkEffects() {
  useGetCardQuery();
  useContactList();
  const followUps = useGetContactOverviewQuery().data?.followUps;
  const edits = useSelector(selectConnectionEdits, shallowEqual);

  const reminders = useMemo(
    () => followUps && buildReminders(followUps, edits),
    [edits, followUps],
  );
  useScheduledReminders('follow-up', reminders);
}
