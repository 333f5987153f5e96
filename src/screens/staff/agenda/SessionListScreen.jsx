import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';

import IconButton from '../../../components/buttons/IconButton';
import Chip from '../../../components/chips/Chip';
import ListRow from '../../../components/lists/ListRow';
import {formatDayLabel} from '../../../utils/dates';
import {formatZonedTime} from '../../../utils/events';
import {formatCount, joinWithDot, matchesSearch} from '../../../utils/text';
import AgendaListScreen from './AgendaListScreen';

function selectSessions({sessions}, query) {
  return sessions.filter(session => matchesSearch(query, session.title, session.room));
}

export default function SessionListScreen({navigation, route}) {
  const {eventId} = route.params;

  function renderSession({id: sessionId, title, startsAt, room, presentations}, {event}) {
    return (
      <ListRow
        title={title}
        subtitle={joinWithDot(
          formatDayLabel(startsAt, event.timezone),
          formatZonedTime(startsAt, event.timezone),
          room,
        )}
        onPress={() => navigation.navigate('SessionForm', {eventId, sessionId})}
        accessory={
          <IconButton
            icon={PaperClipIcon}
            label={`Presentations for ${title}`}
            variant="muted"
            onPress={() => navigation.navigate('StaffPresentations', {eventId, sessionId})}
          />
        }>
        {presentations.length > 0 && (
          <Chip
            icon={PresentationChartBarIcon}
            tone="success"
            label={formatCount(presentations.length, 'presentation')}
          />
        )}
      </ListRow>
    );
  }

  return (
    <AgendaListScreen
      eventId={eventId}
      title="Sessions"
      createAction={{
        label: 'Add a session',
        onPress: () => navigation.navigate('SessionForm', {eventId}),
      }}
      emptyState={{
        icon: ClockIcon,
        title: 'No sessions yet',
        message: 'Sessions make up the agenda, and hold the presentations.',
        secondaryAction: {
          label: 'Import an agenda',
          onPress: () => navigation.navigate('ImportAgenda', {eventId}),
        },
      }}
      selectItems={selectSessions}
      renderItem={renderSession}
    />
  );
}
