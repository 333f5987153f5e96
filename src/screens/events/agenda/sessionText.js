import {formatTimeZoneSuffix} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';

/** "Main Hall · Helen Varga, Dev Malhotra" */
export function formatRoomAndSpeakers({room, speakers}) {
  return joinWithDot(room, speakers.map(speaker => speaker.name).join(', '));
}

/** "Times in EDT", or "" when the phone's clock agrees with `timeZone` or `sessions` is empty. */
export function formatTimeZoneNote(sessions, timeZone) {
  const suffix = sessions.length > 0 && formatTimeZoneSuffix(sessions[0].startsAt, timeZone);
  return suffix ? `Times in${suffix}` : '';
}
