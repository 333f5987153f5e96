import {useGetMembershipQuery} from '../services/api';
import {MINUTE_MS} from '../utils/dates';
import {applyBoundaryDates} from '../utils/membership';
import {useCurrentTime} from './useCurrentTime';

/** `membership` has today's status, also offline. It is null for a non-member and while loading. */
export function useMembership() {
  const query = useGetMembershipQuery();
  const currentTime = useCurrentTime(MINUTE_MS);
  const membership = query.data?.status ? applyBoundaryDates(query.data, currentTime) : null;

  return {membership, query};
}
