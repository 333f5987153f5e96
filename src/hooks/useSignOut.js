import {useDispatch, useSelector} from 'react-redux';

import {selectOutboxCount} from '../store/outboxSlice';
import {signOut} from '../store/sessionThunks';

/** `unsentCount` is the number of outbox entries that `signOut` would discard. */
export function useSignOut() {
  const dispatch = useDispatch();
  return {unsentCount: useSelector(selectOutboxCount), signOut: () => dispatch(signOut())};
}
