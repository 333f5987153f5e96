import {useMembership} from '../hooks/useMembership';
import {useNetworkEffects} from '../screens/network/useNetworkEffects';
import {useSessionReminders} from '../screens/events/agenda/useSessionReminders';
import {useEventReminders} from '../screens/tickets/useEventReminders';
import {useChatConnection} from '../screens/messages/useChatConnection';
import {useNotificationEffects} from '../screens/notifications/useNotificationEffects';
import {useGetAccountQuery, useGetOrganizationQuery} from '../services/api';

/** Runs while a user is signed in, whichever screen is open. */
export default function SessionEffects() {
  useGetAccountQuery();
  useGetOrganizationQuery();
  useMembership();
  useEventReminders();
  useNetworkEffects();
  useSessionReminders();
  useChatConnection();
  useNotificationEffects();
  return null;
}
