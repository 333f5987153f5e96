import {
  buildTierInput,
  createTierValues,
  tierSchema,
} from '../../../src/screens/staff/tiers/tierForm';
import {createTier} from '../../support/membershipFactories';

const values = createTierValues(createTier(), 'USD');

test('a tier that is not for sale is saved without a price', () => {
  expect(buildTierInput({...values, isForSale: false}).priceCents).toBeNull();
});

test('an unpriced tier is priced in the organization’s currency', () => {
  const unpricedValues = createTierValues(createTier({priceCents: null}), 'JPY');

  const tierInput = buildTierInput({...unpricedValues, isForSale: true, price: '9000'});

  expect(tierInput).toMatchObject({priceCents: 9000, currency: 'JPY'});
});

test.each([
  [true, false],
  [false, true],
])('with isForSale %s, the validity of an empty price is %s', (isForSale, expectedValidity) => {
  expect(tierSchema.isValidSync({...values, isForSale, price: ''})).toBe(expectedValidity);
});
