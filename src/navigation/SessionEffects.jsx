import {useMembership} from '../hooks/useMembership';
import {useNetworkEffects} from '../screens/network/useNetworkEffects';
import {useSessionReminders} from '../screens/events/agenda/useSessionReminders';
import {useGetAccountQuery, useGetOrganizationQuery} from '../services/api';

/** Runs while a user is signed in, whichever screen is open. */
export default function SessionEffects() {
  useGetAccountQuery();
  useGetOrganizationQuery();
  useMembership();
  useNetworkEffects();
  useSessionReminders();
  return null;
}
