import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import Chip from '../../../components/chips/Chip';
import EventCover from '../../../components/graphics/EventCover';
import QrCode from '../../../components/graphics/QrCode';
import Card from '../../../components/layout/Card';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatTicketCode} from '../../../utils/ticketCodes';
import {formatEventInstant} from '../eventTimes';
import Perforation from './Perforation';

// Larger text would push the QR code off the screen and break words in the two columns.
const MAX_TICKET_FONT_SCALE = 1.3;

/** @param {{ticket: import('../../../services/api/generated/schema').TicketDetail}} props */
export default function TicketCard({event, ticket}) {
  const statusLabel = ticket.checkedInAt
    ? `Checked in ${formatEventInstant(ticket.checkedInAt, event)}`
    : 'Confirmed';

  return (
    <FontScaleLimit maxScale={MAX_TICKET_FONT_SCALE}>
      <Card isPadded={false}>
        <EventCover event={event} isThumbnail hasScrim style={styles.cover}>
          <Text role="heading" variant="title" color="onHeader">
            {event.title}
          </Text>
          <Text variant="caption" color="onHeader">
            {event.venueName}
          </Text>
        </EventCover>
        <View style={styles.fieldRow}>
          <TicketField label="Attendee" value={ticket.holderName} style={styles.wideField} />
          <TicketField label="Ticket" value={ticket.ticketTypeName} style={styles.narrowField} />
        </View>
        <View style={styles.fieldRow}>
          <TicketField
            label="Starts"
            value={formatEventInstant(event.startsAt, event)}
            style={styles.wideField}
          />
          <TicketField
            label="Seat"
            value={`${ticket.seatNumber} of ${ticket.seatCount}`}
            style={styles.narrowField}
          />
        </View>
        <Perforation />
        <View style={styles.codeSection}>
          <QrCode
            value={ticket.ticketCode}
            size={244}
            label={`Ticket QR code for ${ticket.holderName}`}
          />
          <Text selectable variant="heading" style={styles.code}>
            {formatTicketCode(ticket.ticketCode)}
          </Text>
          <Chip label={statusLabel} icon={CheckIcon} tone="success" />
        </View>
      </Card>
    </FontScaleLimit>
  );
}

function TicketField({label, value, style}) {
  return (
    <View accessible style={style}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {minHeight: 92, justifyContent: 'center', padding: spacing.xl},
  fieldRow: {flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: 14},
  wideField: {flex: 6},
  narrowField: {flex: 5},
  codeSection: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  code: {letterSpacing: 2.5},
});
