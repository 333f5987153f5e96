import {LOCALE} from './text';

const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;

// From ISO 4217, as in `server/lapel/formatting.py`. Intl's digits vary with the phone's version.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const formatterCache = new Map();

function getFormatter(currency, fractionDigits) {
  const cacheKey = `${currency}:${fractionDigits}`;
  if (!formatterCache.has(cacheKey)) {
    const precision = {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    formatterCache.set(
      cacheKey,
      new Intl.NumberFormat(LOCALE, {style: 'currency', currency, ...precision}),
    );
  }
  return formatterCache.get(cacheKey);
}

function getMinorUnitDigits(currency) {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function convertToMajorUnits(amountCents, currency) {
  return amountCents / 10 ** getMinorUnitDigits(currency);
}

/** "$498.00". `amountCents` is in the minor unit of `currency`. */
export function formatMoney(amountCents, currency) {
  const amount = convertToMajorUnits(amountCents, currency);
  return getFormatter(currency, getMinorUnitDigits(currency)).format(amount);
}

/** "Free", "$249" or "$12.50". */
export function formatPrice(amountCents, currency) {
  if (amountCents === 0) {
    return 'Free';
  }
  const amount = convertToMajorUnits(amountCents, currency);
  const fractionDigits = Number.isInteger(amount) ? 0 : getMinorUnitDigits(currency);
  return getFormatter(currency, fractionDigits).format(amount);
}

/** "249.00", the initial text of an amount field. */
export function formatAmountInput(amountCents, currency) {
  return convertToMajorUnits(amountCents, currency).toFixed(getMinorUnitDigits(currency));
}

/**
 * Converts typed text to minor units. Returns null unless `text` is a non-negative amount within
 * the precision of `currency`. A decimal comma is accepted, because some keypads have no period.
 */
export function parseAmount(text, currency) {
  const digitCount = getMinorUnitDigits(currency);
  const compactText = text.replace(/\s/g, '');
  if (!/\d/.test(compactText)) {
    return null;
  }
  for (const pattern of [UNGROUPED_AMOUNT, GROUPED_AMOUNT]) {
    const [match, integerPart, fractionPart = ''] = compactText.match(pattern) ?? [];
    if (match && fractionPart.length <= digitCount) {
      return Number(integerPart.replace(/,/g, '') + fractionPart.padEnd(digitCount, '0'));
    }
  }
  return null;
}
