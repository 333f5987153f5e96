import {StyleSheet, useWindowDimensions, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import Chip from '../../../components/chips/Chip';
import EventCover from '../../../components/graphics/EventCover';
import QrCode from '../../../components/graphics/QrCode';
import Card from '../../../components/layout/Card';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatShortDate, isToday} from '../../../utils/dates';
import {formatEventInstant, formatZonedTime} from '../../../utils/events';
import {formatTicketCode} from '../../../utils/ticketCodes';
import Perforation from './Perforation';

// The header, the Offline banner and the longest fields fit above the QR code in this many points.
const MIN_WINDOW_HEIGHT_FOR_FIELDS_FIRST = 760;

/** @param {{ticket: import('../../../services/api/generated/schema').TicketDetail}} props */
export default function TicketCard({event, ticket}) {
  const {height, fontScale} = useWindowDimensions();
  const isCodeFirst = height / fontScale < MIN_WINDOW_HEIGHT_FOR_FIELDS_FIRST;
  const code = <TicketCode event={event} ticket={ticket} />;
  const fields = <TicketFields event={event} ticket={ticket} />;

  return (
    <Card isPadded={false}>
      <EventCover event={event} isThumbnail hasScrim style={styles.cover}>
        <FontScaleLimit maxScale={1.15}>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="onHeader" numberOfLines={1}>
            {event.venueName}
          </Text>
        </FontScaleLimit>
      </EventCover>
      <View style={styles.body}>
        {isCodeFirst ? code : fields}
        <Perforation />
        {isCodeFirst ? fields : code}
      </View>
    </Card>
  );
}

function describeStatus(checkedInAt, timeZone) {
  if (!checkedInAt) {
    return 'Confirmed';
  }
  return isToday(checkedInAt, timeZone)
    ? `Checked in at ${formatZonedTime(checkedInAt, timeZone)}`
    : `Checked in ${formatShortDate(checkedInAt, timeZone)}`;
}

function TicketCode({event, ticket: {ticketCode, holderName, checkedInAt}}) {
  return (
    <FontScaleLimit>
      <View style={styles.codeSection}>
        <QrCode value={ticketCode} size={244} label={`Ticket QR code for ${holderName}`} />
        <Text selectable variant="heading" style={styles.code}>
          {formatTicketCode(ticketCode)}
        </Text>
        <Chip label={describeStatus(checkedInAt, event.timezone)} icon={CheckIcon} tone="success" />
      </View>
    </FontScaleLimit>
  );
}

function TicketFields({event, ticket}) {
  return (
    <View style={styles.fields}>
      <View style={styles.fieldRow}>
        <TicketField label="Attendee" value={ticket.holderName} style={styles.firstField} />
        <TicketField label="Ticket" value={ticket.ticketTypeName} />
      </View>
      <View style={styles.fieldRow}>
        <TicketField
          label="Starts"
          value={formatEventInstant(event.startsAt, event)}
          style={styles.firstField}
        />
        <TicketField label="Seat" value={`${ticket.seatNumber} of ${ticket.seatCount}`} />
      </View>
    </View>
  );
}

function TicketField({label, value, style}) {
  return (
    <View accessible style={[styles.field, style]}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 92,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  body: {gap: spacing.xs, paddingTop: 14, paddingBottom: spacing.lg},
  fields: {gap: spacing.md, paddingHorizontal: spacing.xl},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {maxWidth: '100%'},
  firstField: {minWidth: '50%'},
  codeSection: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md},
  code: {letterSpacing: 2.5, textAlign: 'center'},
});
