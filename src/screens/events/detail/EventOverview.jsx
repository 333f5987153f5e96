import {StyleSheet, View} from 'react-native';

import OfflineBanner from '../../../components/feedback/OfflineBanner';
import RowGroup from '../../../components/lists/RowGroup';
import ExpandableText from '../../../components/text/ExpandableText';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme';
import AttendeeActions from './AttendeeActions';
import DateAndVenue from './DateAndVenue';
import EventHero from './EventHero';
import {isEventClosed} from './saleStatus';
import TicketTypeRow from './TicketTypeRow';

/**
 * Everything above the tabs. `agenda` is undefined while it loads.
 *
 * @param {{event: import('../../../services/api/generated/schema').EventDetail}} props
 */
export default function EventOverview({event, agenda, onLayout}) {
  const isOnline = useIsOnline();
  const isClosed = isEventClosed(event, Date.now());

  return (
    <View style={styles.overview} onLayout={onLayout}>
      <EventHero event={event} />
      {!isOnline && <OfflineBanner />}
      <DateAndVenue event={event} />
      {Boolean(event.description) && (
        <ExpandableText style={styles.description}>{event.description}</ExpandableText>
      )}
      <AttendeeActions event={event} agenda={agenda} />
      {!isClosed && event.ticketTypes?.length > 0 && (
        <RowGroup>
          {event.ticketTypes.map(ticketType => (
            <TicketTypeRow key={ticketType.id} event={event} ticketType={ticketType} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.md},
  description: {paddingHorizontal: spacing.xs},
});
