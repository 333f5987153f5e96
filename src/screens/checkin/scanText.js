import {formatRelativeTime, isToday} from '../../utils/dates';
import {formatEventInstant, formatZonedTime} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

const NO_BREAK_SPACE = '\u00A0';

/** "8:52 AM" today, and "Mar 18, 8:52 AM" on another day. */
export function formatScanTime(instant, timeZone) {
  return isToday(instant, timeZone)
    ? formatZonedTime(instant, timeZone)
    : formatEventInstant(instant, {timezone: timeZone});
}

export function describeSeat({ticketTypeName, seatNumber, seatCount}) {
  return joinWithDot(ticketTypeName, seatCount > 1 && `Seat ${seatNumber} of ${seatCount}`);
}

function describeRejection({reason, ticket, otherEventTitle, listDownloadTime}) {
  switch (reason) {
    case 'wrong_event':
      return `This ticket is for ${otherEventTitle}`;
    case 'unpaid':
      return joinWithDot('This ticket hasn’t been paid for', ticket.holderName);
    case 'cancelled':
      return joinWithDot('This ticket was cancelled', ticket.holderName);
    default:
      return listDownloadTime
        ? `Not on this phone’s ticket list\nLast updated: ${formatRelativeTime(listDownloadTime)}`
        : 'No ticket has this code';
  }
}

/** @param {import('../../services/checkin/scanning').ScanOutcome} outcome */
export function describeOutcome(outcome, timeZone) {
  const {result, ticket, checkedInAt} = outcome;
  if (result === 'checked_in') {
    const title = `Checked in: ${ticket.holderName}`;
    return {tone: 'success', title, message: describeSeat(ticket)};
  }
  if (result === 'already_checked_in') {
    const scanTime = formatScanTime(checkedInAt, timeZone).replaceAll(' ', NO_BREAK_SPACE);
    const title = `Already checked in at ${scanTime}`;
    return {tone: 'warning', title, message: `${ticket.holderName}\n${describeSeat(ticket)}`};
  }
  return {tone: 'danger', title: 'Invalid / wrong event', message: describeRejection(outcome)};
}
