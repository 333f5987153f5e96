import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {formatDateRange, getDayKey} from '../../../utils/dates';
import {formatZonedTime, formatZonedTimeRange, getPhase} from '../../../utils/events';
import {useCalendarExport} from '../files/useCalendarExport';

/** Appends the year unless it is the current one. */
function formatEventDates({startsAt, endsAt, timezone}) {
  const getYear = instant => getDayKey(instant, timezone).split('-')[0];
  const dateRange = formatDateRange(startsAt, endsAt, timezone);
  return getYear(endsAt) === getYear(Date.now()) ? dateRange : `${dateRange}, ${getYear(endsAt)}`;
}

function formatEventTimes(event) {
  const {startsAt, endsAt, timezone} = event;
  return getDayKey(startsAt, timezone) === getDayKey(endsAt, timezone)
    ? formatZonedTimeRange(event, timezone)
    : `Starts at ${formatZonedTime(startsAt, timezone)}`;
}

function ActionLabel({children}) {
  return (
    <Text variant="captionStrong" color="primary">
      {children}
    </Text>
  );
}

export default function DateAndVenue({event}) {
  const {venueName, venueAddress, lat, lng} = event;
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
        subtitle={formatEventTimes(event)}
        disabled={isExporting}
        onPress={canAddToCalendar ? exportCalendar : undefined}>
        {canAddToCalendar && <ActionLabel>Add to calendar</ActionLabel>}
      </ListRow>
      <ListRow
        icon={MapPinIcon}
        hasIconCircle
        title={venueName}
        subtitle={venueAddress}
        onPress={openMap}>
        <ActionLabel>Open in Maps</ActionLabel>
      </ListRow>
    </RowGroup>
  );
}
