import {staffAgendaRoutes} from './agenda/routes';
import StaffToolsScreen from './dashboard/StaffToolsScreen';
import {staffEventsRoutes} from './events/routes';
import {staffImportsRoutes} from './imports/routes';
import {staffNewsRoutes} from './news/routes';
import {staffOrganizationRoutes} from './organization/routes';
import {staffReportsRoutes} from './reports/routes';

export const staffRoutes = {
  StaffTools: {component: StaffToolsScreen, path: 'staff'},
  ...staffAgendaRoutes,
  ...staffEventsRoutes,
  ...staffImportsRoutes,
  ...staffNewsRoutes,
  ...staffOrganizationRoutes,
  ...staffReportsRoutes,
};
