import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {formatEventInstant, formatZonedTime} from '../../utils/events';
import {joinWithDot} from '../../utils/text';
import DateBadge from '../chips/DateBadge';
import ListRow from './ListRow';

/** @param {{event: import('../../services/api/generated/schema').EventSummary}} props */
export default function EventRow({event, ...rowProps}) {
  const {title, startsAt, timezone, venueName} = event;
  const hasBadge = !useIsTextLarge();
  const startLabel = hasBadge
    ? formatZonedTime(startsAt, timezone)
    : formatEventInstant(startsAt, event);

  return (
    <ListRow
      leading={hasBadge && <DateBadge instant={startsAt} timeZone={timezone} />}
      title={title}
      subtitle={joinWithDot(startLabel, venueName)}
      {...rowProps}
    />
  );
}
