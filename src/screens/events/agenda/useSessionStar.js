import {useDispatch, useSelector} from 'react-redux';

import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {queueStarChange, selectStarredSessionIds} from '../../../store/starredSessions';

export function useSessionStar(session) {
  const dispatch = useDispatch();
  const {notifications} = useServices();
  const isStarred = useSelector(state => selectStarredSessionIds(state).has(session.id));

  const [toggleStar] = useAsyncAction(async () => {
    // The prompt comes first, so that the star's reminder is scheduled with the permission.
    if (!isStarred && (await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
    }
    dispatch(queueStarChange(session, !isStarred));
  });

  return {isStarred, toggleStar};
}
