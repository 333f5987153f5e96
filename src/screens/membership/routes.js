import ChangeTierScreen from './ChangeTierScreen';
import MembershipScreen from './MembershipScreen';

export const membershipRoutes = {
  Membership: {component: MembershipScreen, path: 'membership'},
  ChangeTier: {component: ChangeTierScreen},
};
