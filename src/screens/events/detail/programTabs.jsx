import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';

import PresentationRow from '../../../components/lists/PresentationRow';
import SessionRow from '../agenda/SessionRow';
import SpeakerRow from '../agenda/SpeakerRow';

/** `filters` is the result of `useAgendaFilters`. */
export const PROGRAM_TABS = {
  agenda: {
    label: 'Agenda',
    getItems: (agenda, filters) => filters.sessions,
    renderRow: (session, event, filters) => (
      <SessionRow session={session} timeZone={event.timezone} showsDay={filters.spansDays} />
    ),
    emptyState: {
      icon: CalendarDaysIcon,
      title: 'No sessions yet',
      message: 'Sessions appear here when the organizers add them.',
    },
  },
  speakers: {
    label: 'Speakers',
    getItems: agenda => agenda.speakers,
    renderRow: (speaker, event) => <SpeakerRow eventId={event.id} speaker={speaker} />,
    emptyState: {
      icon: MicrophoneIcon,
      title: 'No speakers yet',
      message: 'Speakers appear here when they’re announced.',
    },
  },
  presentations: {
    label: 'Presentations',
    getItems: agenda => agenda.presentations,
    renderRow: (presentation, event) => (
      <PresentationRow eventId={event.id} presentation={presentation} />
    ),
    emptyState: {
      icon: PresentationChartBarIcon,
      title: 'No presentations yet',
      message: 'Slides and handouts appear here when speakers share them.',
    },
  },
};

export const TAB_OPTIONS = Object.entries(PROGRAM_TABS).map(([value, {label}]) => ({value, label}));
