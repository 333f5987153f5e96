import BellIcon from 'react-native-heroicons/outline/BellIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';

import IconButton from '../../components/buttons/IconButton';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import MembershipPrompt from '../../components/membership/MembershipPrompt';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMembership} from '../../hooks/useMembership';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useUnreadNotificationCount} from '../../hooks/useUnreadNotificationCount';
import {useGetHomeQuery, useGetMyTicketsQuery, useGetOrganizationQuery} from '../../services/api';
import {hasBlockingError} from '../../utils/errors';
import Announcements from './Announcements';
import FeaturedEvents from './FeaturedEvents';
import HomeSkeleton from './HomeSkeleton';
import RecommendedEvents from './RecommendedEvents';

export default function HomeScreen({navigation}) {
  const user = useCurrentUser();
  const {data: organization} = useGetOrganizationQuery();
  const homeQuery = useGetHomeQuery();
  const unreadCount = useUnreadNotificationCount();
  const {membership, query: membershipQuery} = useMembership();
  useRefetchOnFocus(membershipQuery);
  const ticketsQuery = useGetMyTicketsQuery();
  useRefetchOnFocus(ticketsQuery);
  const queries = [homeQuery, membershipQuery, ticketsQuery];
  const openEvents = () => navigation.navigate('Events');

  return (
    <Screen
      variant="large"
      overline={organization?.name}
      title={`Hello, ${user.name.split(' ')[0]}`}
      overlap={!hasBlockingError(homeQuery)}
      headerRight={
        <>
          <IconButton
            icon={QrCodeIcon}
            label="My card"
            onPress={() => navigation.navigate('MyCard')}
          />
          <IconButton
            icon={BellIcon}
            label="Notifications"
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('NotificationList')}
          />
        </>
      }>
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {({nextEvent, recentEvent, announcements, recommendedEvents}) => (
          <ScrollContent onRefresh={() => Promise.all(queries.map(query => query.refetch()))}>
            <FeaturedEvents
              nextEvent={nextEvent}
              recentEvent={recentEvent}
              myTickets={ticketsQuery.data}
              onBrowse={openEvents}
            />
            <MembershipPrompt membership={membership} query={membershipQuery} />
            {announcements.length > 0 && <Announcements posts={announcements} />}
            {recommendedEvents.length > 0 && (
              <RecommendedEvents events={recommendedEvents} onSeeAll={openEvents} />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
