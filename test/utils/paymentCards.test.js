import {
  cardSchema,
  formatCardExpiry,
  formatCardNumber,
  parseCardValues,
} from '../../src/utils/paymentCards';

const CARD_VALUES = {number: '4242 4242 4242 4242', expiry: '08 / 99', securityCode: '123'};

test('a card number is grouped by four digits', () => {
  expect(formatCardNumber('4242-424242')).toBe('4242 4242 42');
});

test.each([
  ['1', '1'],
  ['8', '08'],
  ['1/29', '01 / 29'],
  ['1229', '12 / 29'],
  ['08/2029', '08 / 29'],
  ['08 / ', '08'],
])('the expiry %p is formatted as %p', (text, expectedText) => {
  expect(formatCardExpiry(text)).toBe(expectedText);
});

test.each([
  [{}, true],
  [{number: '4242 4242 4242 4241'}, false],
  [{number: '0'}, false],
  [{expiry: '08 / 20'}, false],
  [{expiry: '13 / 99'}, false],
  [{securityCode: '12'}, false],
])('the validity of a card with %j is %p', (overrides, isValid) => {
  expect(cardSchema.isValidSync({...CARD_VALUES, ...overrides})).toBe(isValid);
});

test('the tokenizer receives digits and a four-digit year', () => {
  expect(parseCardValues(CARD_VALUES)).toEqual({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2099,
    securityCode: '123',
  });
});
