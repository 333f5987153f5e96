import {useSelector} from 'react-redux';

import {selectConnectionEdits} from '../../store/connectionOutbox';

/** Returns `connection`, which may be undefined, with the edits that are still in the outbox. */
export function useEditedConnection(connection) {
  const edits = useSelector(selectConnectionEdits);
  const changes = edits
    .filter(({payload}) => payload.connection.id === connection?.id)
    .map(({payload}) => [payload.field, payload.value]);

  return connection && {...connection, ...Object.fromEntries(changes)};
}
