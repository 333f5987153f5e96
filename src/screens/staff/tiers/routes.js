import TierFormScreen from './TierFormScreen';
import TierListScreen from './TierListScreen';

export const staffTiersRoutes = {
  StaffTiers: {component: TierListScreen, path: 'staff/tiers'},
  StaffTierForm: {component: TierFormScreen},
};
