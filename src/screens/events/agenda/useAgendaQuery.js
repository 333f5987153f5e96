import {weakMapMemoize} from '@reduxjs/toolkit';

import {useGetAgendaQuery} from '../../../services/api';
import {getDayKey} from '../../../utils/dates';

/**
 * Adds `dayKey` and `speakers` to each session, and lists the presentations of all sessions. The
 * result is memoized, because every screen of an event derives it from the same response.
 */
const joinAgenda = weakMapMemoize(({event, sessions, speakers}) => {
  const speakersById = new Map(speakers.map(speaker => [speaker.id, speaker]));

  return {
    event,
    speakers,
    sessions: sessions.map(session => ({
      ...session,
      dayKey: getDayKey(session.startsAt, event.timezone),
      speakers: session.speakerIds.flatMap(speakerId => speakersById.get(speakerId) ?? []),
    })),
    presentations: sessions.flatMap(session =>
      session.presentations.map(presentation => ({...presentation, sessionTitle: session.title})),
    ),
  };
});

/** The agenda's RTK Query result, with the result of `joinAgenda` as `currentData`. */
export function useAgendaQuery(eventId) {
  const query = useGetAgendaQuery({eventId});
  return {...query, currentData: query.currentData && joinAgenda(query.currentData)};
}
