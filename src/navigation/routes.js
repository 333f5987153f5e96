import {authLinkRoutes, signedOutRoutes, signUpReviewRoutes} from '../screens/auth/routes';
import {checkinRoutes} from '../screens/checkin/routes';
import {eventsRoutes} from '../screens/events/routes';
import {membershipRoutes} from '../screens/membership/routes';
import {messagesRoutes} from '../screens/messages/routes';
import {networkRoutes} from '../screens/network/routes';
import {newsRoutes} from '../screens/news/routes';
import {notificationsRoutes} from '../screens/notifications/routes';
import {profileRoutes, profileSetupRoutes} from '../screens/profile/routes';
import {credentialRoutes, settingsRoutes} from '../screens/settings/routes';
import {staffRoutes} from '../screens/staff/routes';
import {ticketsRoutes} from '../screens/tickets/routes';
import BottomTabs from './BottomTabs';

// A route is `{component, path?, options?}`. With `path`, a link or a notification can open it.
const signedInRoutes = {
  Tabs: {component: BottomTabs},
  ...checkinRoutes,
  ...eventsRoutes,
  ...membershipRoutes,
  ...messagesRoutes,
  ...networkRoutes,
  ...newsRoutes,
  ...notificationsRoutes,
  ...profileRoutes,
  ...settingsRoutes,
  ...staffRoutes,
  ...ticketsRoutes,
};

export const LINK_PATHS_BY_ROUTE_NAME = Object.fromEntries(
  Object.entries({...signedInRoutes, ...credentialRoutes, ...authLinkRoutes})
    .filter(([, route]) => route.path)
    .map(([name, route]) => [name, route.path]),
);

/** The first of the returned routes is the initial one. */
export function getAvailableRoutes(user) {
  if (!user) {
    return {...signedOutRoutes, ...authLinkRoutes};
  }
  if (user.needsSignUpReview) {
    return {...signUpReviewRoutes, ...authLinkRoutes};
  }
  const mainRoutes = user.needsProfileSetup ? profileSetupRoutes : signedInRoutes;
  return {...mainRoutes, ...credentialRoutes, ...authLinkRoutes};
}
