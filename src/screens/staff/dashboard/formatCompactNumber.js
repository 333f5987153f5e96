const UNITS = [
  {suffix: 'M', size: 1e6},
  {suffix: 'K', size: 1e3},
];

/** "590", "12.4K" or "1.25M". Hermes on iOS lacks the compact notation of Intl.NumberFormat. */
export function formatCompactNumber(value) {
  const roundedValue = Number(Math.round(value).toPrecision(3));
  const unit = UNITS.find(({size}) => Math.abs(roundedValue) >= size);
  return unit ? `${roundedValue / unit.size}${unit.suffix}` : String(roundedValue);
}
