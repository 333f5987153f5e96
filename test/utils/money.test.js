import {formatAmountInput, formatMoney, formatPrice, parseAmount} from '../../src/utils/money';

test.each([
  [49800, 'USD', '$498.00'],
  [5000, 'JPY', '¥5,000'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [500000, 'HUF', 'HUF\u00a05,000.00'],
])('formatMoney(%d, %s) is %j', (amountCents, currency, expected) => {
  expect(formatMoney(amountCents, currency)).toBe(expected);
});

test.each([
  [0, 'Free'],
  [24900, '$249'],
  [1250, '$12.50'],
])('formatPrice(%d) is %j', (amountCents, expected) => {
  expect(formatPrice(amountCents, 'USD')).toBe(expected);
});

describe('parseAmount', () => {
  test.each([
    ['19.99', 'USD', 1999],
    ['0', 'USD', 0],
    ['.5', 'USD', 50],
    ['12,50', 'EUR', 1250],
    ['1,250', 'USD', 125000],
    ['1,250.75', 'USD', 125075],
    ['5000', 'JPY', 5000],
  ])('converts %j in %s to %d', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  test.each(['', '.', '-5', '1e3', '1.999', '0,125', '1.2.3'])('rejects %j', text => {
    expect(parseAmount(text, 'USD')).toBeNull();
  });

  test('inverts formatAmountInput', () => {
    expect(parseAmount(formatAmountInput(1005, 'KWD'), 'KWD')).toBe(1005);
  });
});
