import AnnouncementScreen from './AnnouncementScreen';
import IssueTicketScreen from './IssueTicketScreen';
import StaffAttendeeListScreen from './StaffAttendeeListScreen';

export const staffAttendeesRoutes = {
  StaffAttendees: {component: StaffAttendeeListScreen, path: 'staff/events/:eventId/attendees'},
  StaffIssueTicket: {component: IssueTicketScreen},
  StaffAnnouncement: {component: AnnouncementScreen},
};
