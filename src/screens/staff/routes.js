import {staffAgendaRoutes} from './agenda/routes';
import {staffAttendeesRoutes} from './attendees/routes';
import {staffAuditRoutes} from './audit/routes';
import StaffToolsScreen from './dashboard/StaffToolsScreen';
import {staffEventsRoutes} from './events/routes';
import {staffImportsRoutes} from './imports/routes';
import {staffMembersRoutes} from './members/routes';
import {staffNewsRoutes} from './news/routes';
import {staffOrganizationRoutes} from './organization/routes';
import {staffPaymentsRoutes} from './payments/routes';
import {staffReportsRoutes} from './reports/routes';
import {staffTiersRoutes} from './tiers/routes';

export const staffRoutes = {
  StaffTools: {component: StaffToolsScreen, path: 'staff'},
  ...staffAgendaRoutes,
  ...staffAttendeesRoutes,
  ...staffAuditRoutes,
  ...staffEventsRoutes,
  ...staffImportsRoutes,
  ...staffMembersRoutes,
  ...staffNewsRoutes,
  ...staffOrganizationRoutes,
  ...staffPaymentsRoutes,
  ...staffReportsRoutes,
  ...staffTiersRoutes,
};
