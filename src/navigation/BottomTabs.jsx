import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import CalendarDaysSolidIcon from 'react-native-heroicons/solid/CalendarDaysIcon';
import ChatBubbleLeftRightSolidIcon from 'react-native-heroicons/solid/ChatBubbleLeftRightIcon';
import HomeSolidIcon from 'react-native-heroicons/solid/HomeIcon';
import UserGroupSolidIcon from 'react-native-heroicons/solid/UserGroupIcon';
import UserSolidIcon from 'react-native-heroicons/solid/UserIcon';

import {useUnreadMessageCount} from '../hooks/useUnreadMessageCount';
import EventListScreen from '../screens/events/EventListScreen';
import HomeScreen from '../screens/home/HomeScreen';
import ConversationListScreen from '../screens/messages/ConversationListScreen';
import NetworkScreen from '../screens/network/NetworkScreen';
import MeScreen from '../screens/profile/MeScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  Home: {outline: HomeIcon, solid: HomeSolidIcon},
  Events: {outline: CalendarDaysIcon, solid: CalendarDaysSolidIcon},
  Messages: {outline: ChatBubbleLeftRightIcon, solid: ChatBubbleLeftRightSolidIcon},
  Network: {outline: UserGroupIcon, solid: UserGroupSolidIcon},
  Me: {outline: UserIcon, solid: UserSolidIcon},
};

function getTabOptions({route}) {
  return {
    headerShown: false,
    title: route.name,
    tabBarIcon({focused, color, size}) {
      const Icon = TAB_ICONS[route.name][focused ? 'solid' : 'outline'];
      return <Icon color={color} size={size} />;
    },
  };
}

function renderTabBar(tabBarProps) {
  return <FloatingTabBar {...tabBarProps} />;
}

export default function BottomTabs() {
  const unreadCount = useUnreadMessageCount();

  return (
    <Tab.Navigator screenOptions={getTabOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Events" component={EventListScreen} />
      <Tab.Screen
        name="Messages"
        component={ConversationListScreen}
        options={{tabBarBadge: unreadCount}}
      />
      <Tab.Screen name="Network" component={NetworkScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
