import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {formatDateRange, getDayKey} from '../../../utils/dates';
import {formatZonedTime, getPhase} from '../../../utils/events';
import {joinWithDot} from '../../../utils/text';
import {useCalendarExport} from '../files/useCalendarExport';

// No-break spaces keep the label on one line after a long address.
const MAP_LABEL = 'Open\u00a0in\u00a0Maps';

/** Appends the year unless it is the current one. */
function formatEventDates({startsAt, endsAt, timezone}) {
  const getYear = instant => getDayKey(instant, timezone).split('-')[0];
  const dateRange = formatDateRange(startsAt, endsAt, timezone);
  return getYear(endsAt) === getYear(Date.now()) ? dateRange : `${dateRange}, ${getYear(endsAt)}`;
}

export default function DateAndVenue({event}) {
  const {startsAt, timezone, venueName, venueAddress, lat, lng} = event;
  const {linking} = useServices();
  const [exportCalendar, isExporting] = useCalendarExport(event.id, 'calendar.ics');
  const [openMap] = useAsyncAction(() =>
    linking.openMap({name: venueName, address: venueAddress, lat, lng}),
  );
  const canAddToCalendar =
    event.published && !event.cancelledAt && getPhase(event, Date.now()) !== 'ended';

  return (
    <RowGroup>
      <ListRow
        icon={CalendarDaysIcon}
        title={formatEventDates(event)}
        subtitle={joinWithDot(
          formatZonedTime(startsAt, timezone),
          canAddToCalendar && 'Add to calendar',
        )}
        disabled={isExporting}
        onPress={canAddToCalendar ? exportCalendar : undefined}
      />
      <ListRow
        icon={MapPinIcon}
        title={venueName}
        subtitle={joinWithDot(venueAddress, MAP_LABEL)}
        onPress={openMap}
      />
    </RowGroup>
  );
}
