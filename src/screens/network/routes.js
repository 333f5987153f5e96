import AttendeeListScreen from './attendees/AttendeeListScreen';
import CardLinkScreen from './cards/CardLinkScreen';
import MyCardScreen from './cards/MyCardScreen';
import ScanCardScreen from './cards/ScanCardScreen';
import ContactDetailScreen from './contactDetail/ContactDetailScreen';
import EventContactsScreen from './contacts/EventContactsScreen';
import ProfileScreen from './directory/ProfileScreen';

export const networkRoutes = {
  AttendeeList: {component: AttendeeListScreen, path: 'events/:eventId/attendees'},
  CardLink: {component: CardLinkScreen, path: 'cards/:cardToken'},
  ContactDetail: {component: ContactDetailScreen, path: 'contacts/:connectionId'},
  EventContacts: {component: EventContactsScreen, path: 'events/:eventId/contacts'},
  MyCard: {component: MyCardScreen, path: 'me/card'},
  Profile: {component: ProfileScreen, path: 'profiles/:userId'},
  ScanCard: {component: ScanCardScreen, path: 'scan-card'},
};
