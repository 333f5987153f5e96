import EventFormScreen from './EventFormScreen';
import StaffEventListScreen from './StaffEventListScreen';
import StaffEventScreen from './StaffEventScreen';
import TicketTypeFormScreen from './TicketTypeFormScreen';

export const staffEventsRoutes = {
  StaffEvents: {component: StaffEventListScreen, path: 'staff/events'},
  StaffEvent: {component: StaffEventScreen, path: 'staff/events/:eventId'},
  StaffEventForm: {component: EventFormScreen, path: 'staff/events/:eventId/edit'},
  TicketTypeForm: {
    component: TicketTypeFormScreen,
    path: 'staff/events/:eventId/ticket-types/:ticketTypeId',
  },
};
