import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme';
import {DAY_MS, formatDateRange} from '../../../utils/dates';
import {formatZonedTime, formatZonedTimeRange, getPhase} from '../../../utils/events';
import {useCalendarExport} from '../files/useCalendarExport';

function formatEventTimes(event) {
  const {startsAt, endsAt, timezone} = event;
  return Date.parse(endsAt) - Date.parse(startsAt) < DAY_MS
    ? formatZonedTimeRange(event, timezone)
    : `Starts at ${formatZonedTime(startsAt, timezone)}`;
}

/** `actionLabel` follows `text` on its line if it fits. */
function Subtitle({text, actionLabel}) {
  return (
    <View style={styles.subtitle}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {actionLabel && (
        <Text variant="captionStrong" color="primary">
          {actionLabel}
        </Text>
      )}
    </View>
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
        hasIconCircle
        title={formatDateRange(event.startsAt, event.endsAt, event.timezone)}
        disabled={isExporting}
        onPress={canAddToCalendar ? exportCalendar : undefined}>
        <Subtitle
          text={formatEventTimes(event)}
          actionLabel={canAddToCalendar && 'Add to calendar'}
        />
      </ListRow>
      <ListRow icon={MapPinIcon} chevron={false} hasIconCircle title={venueName} onPress={openMap}>
        <Subtitle text={venueAddress} actionLabel="Open in Maps" />
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  subtitle: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs},
  text: {flexShrink: 1},
});
