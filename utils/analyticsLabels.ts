import { formatLongDate, parseDate } from '@/domain/rules/dates';
import { formatCompactNumber, formatMoney, formatNumber } from './formatNumbers';

interface SalaryBounds {
  from: number;
  to: number;
}

/** For example "March 2027" for a `month` of "2027-03". */
export function formatMonth(month: string, pattern = 'MMMM YYYY'): string {
  return parseDate(`${month}-01`).format(pattern);
}

/** For example "2027", "Q1 2027", "March 2027" or "15 March 2027". */
export function formatPeriod(period: string | undefined): string {
  if (!period) return 'To date';
  const [year, quarterOrMonth, day] = period.split('-');
  if (!quarterOrMonth) return period;
  if (quarterOrMonth.startsWith('Q')) return `${quarterOrMonth} ${year}`;
  return day ? formatLongDate(period) : formatMonth(period);
}

/** For example "+12", "−3" or "0". */
export function formatNetChange(change: number): string {
  if (change === 0) return '0';
  return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`;
}

/** Compact only where that is exact, so that neighbouring bins never share a label. */
function formatBound(amount: number): string {
  return Number(amount.toPrecision(3)) === amount ? formatCompactNumber(amount) : formatNumber(amount);
}

/** For example "50–60k" or "900k–1M". */
function formatBounds({ from, to }: SalaryBounds): string {
  const [lower, upper] = [formatBound(from), formatBound(to)];
  const hasSameSuffix = /\D$/.test(upper) && lower.at(-1) === upper.at(-1);
  return `${hasSameSuffix ? lower.slice(0, -1) : lower}–${upper}`;
}

/** A `bin` that is wider than the others of `histogram` holds outliers, and is labelled as open-ended. */
export function describeSalaryBin(
  bin: SalaryBounds,
  histogram: SalaryBounds[],
  currency: string,
): { title: string; axisLabel: string } {
  const [lower, upper] = [formatMoney(bin.from, currency), formatMoney(bin.to, currency)];
  const isOutlierBin = histogram.some(({ from, to }) => to - from < bin.to - bin.from);
  if (!isOutlierBin) return { title: `${lower} to ${upper}`, axisLabel: formatBounds(bin) };
  return bin === histogram[0]
    ? { title: `Under ${upper}`, axisLabel: `<${formatBound(bin.to)}` }
    : { title: `${lower} and above`, axisLabel: `${formatBound(bin.from)}+` };
}
