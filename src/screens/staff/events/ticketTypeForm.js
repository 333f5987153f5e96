import {object, string} from 'yup';

import {createTextSchema} from '../../../utils/forms';
import {formatAmountInput, parseAmount} from '../../../utils/money';
import {formatNumber} from '../../../utils/text';
import {createFormValues} from '../common/createFormValues';
import {createEndTimeSchema} from '../common/times';

const EMPTY_TICKET_TYPE = {name: '', memberOnly: false, salesStartAt: null, salesEndAt: null};

export function createTicketTypeSchema(soldCount) {
  return object({
    name: createTextSchema(100).required('Enter the ticket’s name.'),
    price: string().test(
      'amount',
      'Enter a price, or 0 for a free ticket.',
      (price = '', {parent}) => parseAmount(price, parent.currency) !== null,
    ),
    capacity: string()
      .required('Enter the number of seats.')
      .test(
        'covers-sold',
        `Enter at least ${formatNumber(soldCount)}, the number of seats sold or held.`,
        capacity => !capacity || Number(capacity) >= soldCount,
      ),
    salesEndAt: createEndTimeSchema('salesStartAt').nullable(),
  });
}

/** `ticketType` is undefined for a new one, which takes `defaultCurrency`. */
export function createTicketTypeValues(ticketType, defaultCurrency) {
  return {
    ...createFormValues({...EMPTY_TICKET_TYPE, currency: defaultCurrency}, ticketType),
    price: ticketType ? formatAmountInput(ticketType.priceCents, ticketType.currency) : '',
    capacity: String(ticketType?.capacity ?? ''),
  };
}

export function buildTicketTypeInput({price, capacity, ...values}) {
  return {...values, priceCents: parseAmount(price, values.currency), capacity: Number(capacity)};
}
