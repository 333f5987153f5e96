import {useMemo, useState} from 'react';

import {useSearchText} from '../../../hooks/useSearchText';
import {LOCALE, matchesSearch} from '../../../utils/text';
import {useSelectedDay} from './useSelectedDay';

const NO_SESSIONS = [];
const roomCollator = new Intl.Collator(LOCALE, {numeric: true});

function listRooms(sessions) {
  const rooms = new Set(sessions.map(session => session.room).filter(Boolean));
  return [...rooms].sort((left, right) => roomCollator.compare(left, right));
}

function matchesSession(query, {title, room, speakers}) {
  const speakerNames = speakers.map(speaker => speaker.name);
  return matchesSearch(query, title, room, speakerNames);
}

/** The agenda's day, search and room filters, and the matching `sessions`. A search covers all days. */
export function useAgendaFilters(allSessions = NO_SESSIONS, timeZone) {
  const {dayOptions, dayKey, setDayKey} = useSelectedDay(allSessions, timeZone);
  const {text, setText, query} = useSearchText();
  const [room, setRoom] = useState(null);

  const rooms = useMemo(() => listRooms(allSessions), [allSessions]);
  const sessions = useMemo(
    () =>
      allSessions
        .filter(session => !room || session.room === room)
        .filter(session => (query ? matchesSession(query, session) : session.dayKey === dayKey)),
    [allSessions, dayKey, query, room],
  );

  return {
    sessions,
    spansDays: Boolean(query) && dayOptions.length > 1,
    dayOptions,
    dayKey: query ? null : dayKey,
    text,
    setText,
    rooms,
    room,
    setRoom,
    selectDay(newDayKey) {
      setText('');
      setDayKey(newDayKey);
    },
    clearAll() {
      setText('');
      setRoom(null);
    },
  };
}
