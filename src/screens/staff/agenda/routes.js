import PresentationListScreen from './PresentationListScreen';
import SessionFormScreen from './SessionFormScreen';
import SessionListScreen from './SessionListScreen';
import SpeakerFormScreen from './SpeakerFormScreen';
import SpeakerListScreen from './SpeakerListScreen';

export const staffAgendaRoutes = {
  StaffSessions: {component: SessionListScreen, path: 'staff/events/:eventId/sessions'},
  StaffSpeakers: {component: SpeakerListScreen, path: 'staff/events/:eventId/speakers'},
  StaffPresentations: {
    component: PresentationListScreen,
    path: 'staff/events/:eventId/sessions/:sessionId/presentations',
  },
  SessionForm: {component: SessionFormScreen, path: 'staff/events/:eventId/sessions/:sessionId'},
  SpeakerForm: {component: SpeakerFormScreen, path: 'staff/events/:eventId/speakers/:speakerId'},
};
