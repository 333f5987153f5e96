import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import EmptyState from '../../components/feedback/EmptyState';

export default function EmptyConversationList({type, query, onClearSearch}) {
  const navigation = useNavigation();

  if (query) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No conversations found"
        message="Search by a person, company, group or event."
        action={{label: 'Clear search', onPress: onClearSearch}}
      />
    );
  }
  if (type === 'group') {
    return (
      <EmptyState
        icon={UserGroupIcon}
        title="No groups yet"
        message="Bring a committee or a few contacts into one conversation."
        action={{label: 'New group', onPress: () => navigation.navigate('NewGroup')}}
      />
    );
  }
  if (type === 'event_room') {
    return (
      <EmptyState
        icon={CalendarDaysIcon}
        title="No event rooms yet"
        message="Register for an event, then join its room from the event or your ticket."
        action={{label: 'Browse events', onPress: () => navigation.navigate('Events')}}
      />
    );
  }
  return (
    <EmptyState
      icon={ChatBubbleLeftRightIcon}
      title="No messages yet"
      message="Write to a contact, or to a member you find in the directory."
      action={{label: 'Start a conversation', onPress: () => navigation.navigate('NewMessage')}}
    />
  );
}
