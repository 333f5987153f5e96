import {useSelector} from 'react-redux';

import {selectCurrentUser} from '../store/sessionSlice';

/** @returns {?import('../services/api/generated/schema').Account} */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
