import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import Chip from '../../../components/chips/Chip';
import FilterChips from '../../../components/chips/FilterChips';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {formatTime, getDayKey, SECOND_MS} from '../../../utils/dates';
import {getPhase} from '../../../utils/events';
import {formatCount} from '../../../utils/text';
import CurrentSessionCard from './CurrentSessionCard';
import SessionRow from './SessionRow';
import TimeZoneNote from './TimeZoneNote';
import {useSelectedDay} from './useSelectedDay';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;
const MAX_SEGMENT_COUNT = 3;

/** Returns the first earlier entry of `sessions` that is still running when `session` starts. */
function findOverlap(sessions, session) {
  return sessions
    .slice(0, sessions.indexOf(session))
    .find(earlierSession => Date.parse(earlierSession.endsAt) > Date.parse(session.startsAt));
}

/** The starred `sessions`, which are sorted by start time, one day at a time. */
export default function PersonalSchedule({sessions, timeZone}) {
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const {dayOptions, dayKey, setDayKey} = useSelectedDay(sessions, timeZone);

  const daySessions = sessions.filter(session => session.dayKey === dayKey);
  // With several days, the selected tab already shows the date.
  const dayTitle =
    dayOptions.length > 1 ? formatCount(daySessions.length, 'session') : dayOptions[0].label;
  const DayTabs = dayOptions.length > MAX_SEGMENT_COUNT ? FilterChips : SegmentedControl;
  const filterByPhase = phase => daySessions.filter(session => getPhase(session, now) === phase);

  function renderRow(session) {
    const overlap = findOverlap(sessions, session);
    return (
      <SessionRow key={session.id} session={session} timeZone={timeZone}>
        {overlap && (
          <Chip
            icon={ExclamationTriangleIcon}
            label={`Overlaps ${formatTime(overlap.startsAt, timeZone).split(' ')[0]}`}
            tone="warning"
          />
        )}
      </SessionRow>
    );
  }

  function renderSection(title, sectionSessions) {
    return (
      sectionSessions.length > 0 && (
        <Section title={title}>
          <RowGroup>{sectionSessions.map(renderRow)}</RowGroup>
        </Section>
      )
    );
  }

  const isToday = dayKey === getDayKey(now, timeZone);
  return (
    <>
      {dayOptions.length > 1 && (
        <DayTabs label="Day" options={dayOptions} value={dayKey} onChange={setDayKey} />
      )}
      {filterByPhase('inProgress').map(session => (
        <CurrentSessionCard key={session.id} session={session} now={now} />
      ))}
      {renderSection(isToday ? 'Up next' : dayTitle, filterByPhase('upcoming'))}
      {renderSection(isToday ? 'Earlier today' : dayTitle, filterByPhase('ended'))}
      <TimeZoneNote sessions={daySessions} timeZone={timeZone} />
    </>
  );
}
