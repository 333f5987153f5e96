import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {DAY_MS, formatDateRange} from '../../../utils/dates';
import {formatZonedTime, formatZonedTimeRange, getPhase} from '../../../utils/events';
import {useCalendarExport} from '../files/useCalendarExport';

function formatEventTimes(event) {
  const {startsAt, endsAt, timezone} = event;
  return Date.parse(endsAt) - Date.parse(startsAt) < DAY_MS
    ? formatZonedTimeRange(event, timezone)
    : `Starts at ${formatZonedTime(startsAt, timezone)}`;
}

function ActionLabel({label}) {
  return (
    <Text variant="captionStrong" color="primary">
      {label}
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
        chevron={false}
        title={formatDateRange(event.startsAt, event.endsAt, event.timezone)}
        subtitle={formatEventTimes(event)}
        disabled={isExporting}
        onPress={canAddToCalendar ? exportCalendar : undefined}>
        {canAddToCalendar && <ActionLabel label="Add to calendar" />}
      </ListRow>
      <ListRow
        icon={MapPinIcon}
        chevron={false}
        hasIconCircle
        title={venueName}
        subtitle={venueAddress}
        onPress={openMap}>
        <ActionLabel label="Open in Maps" />
      </ListRow>
    </RowGroup>
  );
}
