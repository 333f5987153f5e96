import OrganizationFormScreen from './OrganizationFormScreen';
import OrganizationSettingsScreen from './OrganizationSettingsScreen';

export const staffOrganizationRoutes = {
  OrganizationSettings: {component: OrganizationSettingsScreen, path: 'staff/organization'},
  OrganizationForm: {component: OrganizationFormScreen},
};
