import {nanoid} from '@reduxjs/toolkit';
import {array, object, string} from 'yup';

import {createTextSchema} from '../../../utils/forms';
import {formatAmountInput, parseAmount} from '../../../utils/money';

export const MAX_BENEFIT_COUNT = 30;

export const tierSchema = object({
  name: createTextSchema(100).required('Enter the tier’s name.'),
  price: string().test(
    'amount',
    'Enter the yearly dues, or 0 for a free tier.',
    (price, {parent}) => !parent.isForSale || parseAmount(price ?? '', parent.currency) !== null,
  ),
  benefits: array(
    object({
      title: createTextSchema(100).required('Enter a title, or remove this benefit.'),
      description: createTextSchema(500),
    }),
  ),
});

export function createEmptyBenefit() {
  return {id: nanoid(), title: '', description: '', icon: 'star'};
}

/** `tier` is undefined for a new one. A tier without a price takes `organizationCurrency`. */
export function createTierValues(tier, organizationCurrency) {
  const {name = '', priceCents = null, benefits = []} = tier ?? {};
  const hasPrice = priceCents !== null;
  return {
    name,
    isForSale: !tier || hasPrice,
    price: hasPrice ? formatAmountInput(priceCents, tier.currency) : '',
    currency: hasPrice ? tier.currency : organizationCurrency,
    benefits,
  };
}

export function buildTierInput({name, isForSale, price, currency, benefits}) {
  return {
    name,
    priceCents: isForSale ? parseAmount(price, currency) : null,
    currency,
    benefits: benefits.map(({id, ...benefit}) => benefit),
  };
}
