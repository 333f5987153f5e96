import ImportAgendaScreen from './ImportAgendaScreen';
import ImportMembersScreen from './ImportMembersScreen';

export const staffImportsRoutes = {
  ImportMembers: {component: ImportMembersScreen, path: 'staff/member-import'},
  ImportAgenda: {component: ImportAgendaScreen, path: 'staff/events/:eventId/agenda-import'},
};
