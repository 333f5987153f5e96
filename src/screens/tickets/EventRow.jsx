import DateBadge from '../../components/chips/DateBadge';
import ListRow from '../../components/lists/ListRow';
import {formatZonedTime} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

/** @param {{event: import('../../services/api/generated/schema').EventSummary}} props */
export default function EventRow({event, ...rowProps}) {
  return (
    <ListRow
      leading={<DateBadge instant={event.startsAt} timeZone={event.timezone} />}
      title={event.title}
      subtitle={joinWithDot(formatZonedTime(event.startsAt, event.timezone), event.venueName)}
      {...rowProps}
    />
  );
}
