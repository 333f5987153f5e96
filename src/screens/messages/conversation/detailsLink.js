import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

/** Returns the screen that describes the conversation's person, group or event, if it exists. */
export function getDetailsLink({id, type, peer, eventId}) {
  if (peer?.isDeleted) {
    return null;
  }
  if (type === 'direct') {
    return {label: 'View profile', icon: UserIcon, routeName: 'Profile', params: {userId: peer.id}};
  }
  if (type === 'group') {
    const params = {conversationId: id};
    return {label: 'Group details', icon: UserGroupIcon, routeName: 'GroupDetails', params};
  }
  return {label: 'View event', icon: CalendarDaysIcon, routeName: 'EventDetail', params: {eventId}};
}
