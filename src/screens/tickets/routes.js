import MyTicketsScreen from './myTickets/MyTicketsScreen';
import ReceiptScreen from './ReceiptScreen';
import RegistrationScreen from './registration/RegistrationScreen';
import TicketScreen from './ticket/TicketScreen';

export const ticketsRoutes = {
  Registration: {component: RegistrationScreen, path: 'events/:eventId/register'},
  MyTickets: {component: MyTicketsScreen, path: 'tickets'},
  Ticket: {component: TicketScreen, path: 'events/:eventId/ticket'},
  Receipt: {component: ReceiptScreen, path: 'receipts/:paymentId'},
};
