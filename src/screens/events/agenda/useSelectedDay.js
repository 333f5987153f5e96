import {useMemo, useState} from 'react';

import {formatDayLabel, getDayKey} from '../../../utils/dates';

function listDayOptions(sessions, timeZone) {
  const instantsByDayKey = new Map(sessions.map(session => [session.dayKey, session.startsAt]));
  return Array.from(instantsByDayKey, ([value, instant]) => ({
    value,
    label: formatDayLabel(instant, timeZone),
  }));
}

/** Selects one of the days of `sessions`. The default is the first that is not over. */
export function useSelectedDay(sessions, timeZone) {
  const [selectedDayKey, setDayKey] = useState(null);
  const dayOptions = useMemo(() => listDayOptions(sessions, timeZone), [sessions, timeZone]);

  const currentDayKey = getDayKey(Date.now(), timeZone);
  const selectedOption =
    dayOptions.find(option => option.value === selectedDayKey) ??
    dayOptions.find(option => option.value >= currentDayKey) ??
    dayOptions[0];
  return {dayOptions, dayKey: selectedOption?.value, setDayKey};
}
