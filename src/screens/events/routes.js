import EventDetailScreen from './EventDetailScreen';
import MyAgendaScreen from './MyAgendaScreen';
import PastEventsScreen from './PastEventsScreen';
import PresentationViewerScreen from './PresentationViewerScreen';
import SessionDetailScreen from './SessionDetailScreen';
import SpeakerDetailScreen from './SpeakerDetailScreen';

export const eventsRoutes = {
  EventDetail: {component: EventDetailScreen, path: 'events/:eventId/view'},
  MyAgenda: {component: MyAgendaScreen, path: 'events/:eventId/my-agenda'},
  PastEvents: {component: PastEventsScreen, path: 'past-events'},
  PresentationViewer: {
    component: PresentationViewerScreen,
    path: 'events/:eventId/presentations/:presentationId',
  },
  SessionDetail: {component: SessionDetailScreen, path: 'events/:eventId/sessions/:sessionId'},
  SpeakerDetail: {component: SpeakerDetailScreen, path: 'events/:eventId/speakers/:speakerId'},
};
