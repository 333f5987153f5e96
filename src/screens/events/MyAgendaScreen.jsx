import {useMemo} from 'react';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import {useSelector} from 'react-redux';

import IconButton from '../../components/buttons/IconButton';
import TextButton from '../../components/buttons/TextButton';
import EmptyState from '../../components/feedback/EmptyState';
import QueryBoundary from '../../components/feedback/QueryBoundary';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ListSkeleton from '../../components/skeletons/ListSkeleton';
import {useGetStarredSessionsQuery} from '../../services/api';
import {selectStarredSessionIds} from '../../store/starredSessions';
import PersonalSchedule from './agenda/PersonalSchedule';
import {useAgendaQuery} from './agenda/useAgendaQuery';
import {REMINDER_LEAD_MINUTES} from './agenda/useSessionReminders';
import {useCalendarExport} from './files/useCalendarExport';

export default function MyAgendaScreen({navigation, route}) {
  const {eventId} = route.params;
  const agendaQuery = useAgendaQuery(eventId);
  const starsQuery = useGetStarredSessionsQuery();
  const starredIds = useSelector(selectStarredSessionIds);
  const [exportCalendar, isExporting] = useCalendarExport(eventId, 'my-agenda.ics');

  const agenda = agendaQuery.currentData;
  const sessions = useMemo(
    () => agenda?.sessions.filter(session => starredIds.has(session.id)) ?? [],
    [agenda, starredIds],
  );
  const browseAction = {
    label: 'Browse the full agenda',
    onPress: () =>
      navigation.navigate('EventDetail', {eventId, scrollsToAgenda: true}, {pop: true}),
  };

  function renderContent() {
    return (
      <ScrollContent onRefresh={() => Promise.all([agendaQuery.refetch(), starsQuery.refetch()])}>
        {sessions.length > 0 ? (
          <>
            <PersonalSchedule sessions={sessions} timeZone={agenda.event.timezone} />
            <TextButton {...browseAction} />
          </>
        ) : (
          <EmptyState
            icon={StarIcon}
            title="No starred sessions"
            message={`Star the sessions you plan to attend. You’ll get a reminder ${REMINDER_LEAD_MINUTES} minutes before each one.`}
            action={browseAction}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      overline={agenda?.event.title}
      title="My agenda"
      headerRight={
        sessions.length > 0 && (
          <IconButton
            icon={CalendarDaysIcon}
            label="Add to calendar"
            isBusy={isExporting}
            onPress={exportCalendar}
          />
        )
      }>
      <QueryBoundary query={agenda ? starsQuery : agendaQuery} skeleton={<ListSkeleton />}>
        {renderContent}
      </QueryBoundary>
    </Screen>
  );
}
