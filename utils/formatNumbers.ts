// Hermes has no compact notation on iOS, so this file uses only Intl's decimal and currency styles.
import memoize from 'lodash/memoize';

const LOCALE = 'en-US';

const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

const decimalFormatter = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });

const getCurrencyFormatter = memoize(
  (currency: string, minimumFractionDigits: number) =>
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits: 2,
    }),
  (currency, minimumFractionDigits) => `${currency}:${minimumFractionDigits}`,
);

/** For example "1,204" or "7.5". */
export function formatNumber(value: number): string {
  return decimalFormatter.format(value);
}

/** For example "€68,400" or "€68,400.50". */
export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormatter(currency, Number.isInteger(amount) ? 0 : 2).format(amount);
}

// Rounding comes first, so that 999,999 becomes 1M and not 1,000k.
function scaleToCompactUnit(value: number): { scaledValue: number; suffix: string } {
  const rounded = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(rounded) >= size);
  return { scaledValue: rounded / (unit?.size ?? 1), suffix: unit?.suffix ?? '' };
}

/** Three significant digits, for example "68.4k". */
export function formatCompactNumber(value: number): string {
  const { scaledValue, suffix } = scaleToCompactUnit(value);
  return formatNumber(scaledValue) + suffix;
}

/** Three significant digits, for example "€116k" or "¥6.25M". */
export function formatCompactMoney(amount: number, currency: string): string {
  const { scaledValue, suffix } = scaleToCompactUnit(amount);
  return getCurrencyFormatter(currency, 0).format(scaledValue) + suffix;
}

/** Pads a ratio that is already rounded to two decimals, for example "0.90". */
export function formatRatio(ratio: number): string {
  return ratio.toFixed(2);
}

/** For example "12.5%" for a `fraction` of 0.125. */
export function formatPercent(fraction: number): string {
  return `${formatNumber(Math.round(fraction * 1000) / 10)}%`;
}
