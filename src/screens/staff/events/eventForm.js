import {object} from 'yup';

import {createTextSchema} from '../../../utils/forms';
import {changeTimeZone, endTimeSchema, startTimeSchema} from '../common/times';

const INSTANT_FIELD_NAMES = ['startsAt', 'endsAt', 'changeDeadline', 'refundDeadline'];

export const EMPTY_EVENT = {
  title: '',
  description: '',
  coverImageId: null,
  startsAt: null,
  endsAt: null,
  timezone: 'UTC',
  venueName: '',
  venueAddress: '',
  lat: null,
  lng: null,
  tags: [],
  allowsInvoice: false,
  changeDeadline: null,
  refundDeadline: null,
  shiftsAgenda: false,
};

export const eventSchema = object({
  title: createTextSchema(200).required('Enter the event’s title.'),
  description: createTextSchema(10000),
  startsAt: startTimeSchema,
  endsAt: endTimeSchema,
  venueName: createTextSchema(200).required('Enter the venue, or “Online”.'),
  venueAddress: createTextSchema(200),
});

/** Returns `values` in `timezone`, with every time showing the same clock reading as before. */
export function applyTimeZone(values, timezone) {
  const instants = INSTANT_FIELD_NAMES.map(name => [
    name,
    values[name] && changeTimeZone(values[name], values.timezone, timezone),
  ]);
  return {...values, ...Object.fromEntries(instants), timezone};
}

export function isSameInstant(firstInstant, secondInstant) {
  return Date.parse(firstInstant) === Date.parse(secondInstant);
}

/** Returns whether the server tells the ticket holders of `event` when `values` are saved. */
export function notifiesTicketHolders(event, values) {
  const isUnchanged =
    isSameInstant(event.startsAt, values.startsAt) &&
    isSameInstant(event.endsAt, values.endsAt) &&
    event.venueName === values.venueName.trim() &&
    event.venueAddress === values.venueAddress.trim();
  return event.soldCount > 0 && !isUnchanged && Date.parse(values.endsAt) > Date.now();
}
