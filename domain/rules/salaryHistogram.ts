// Amounts are integer hundredths throughout.
import sumBy from 'lodash/sumBy';

const MAX_REGULAR_BIN_COUNT = 12;
const ROUND_MULTIPLIERS = [1, 2, 5];
const OUTLIER_SPREAD_FACTOR = 3;

/** The number of salaries in `from <= salary < from + bucketWidth`. */
export interface SalaryBucket {
  from: number;
  count: number;
}

/** The number of salaries in `from <= salary < to`. */
interface SalaryBin extends SalaryBucket {
  to: number;
}

function findQuantile(buckets: SalaryBucket[], fraction: number): number {
  let rank = Math.floor(fraction * (sumBy(buckets, 'count') - 1));
  for (const { from, count } of buckets) {
    if (rank < count) return from;
    rank -= count;
  }
  throw new Error('buckets must hold at least one salary');
}

/** Applies Tukey's outer fences. The spread has a minimum, so that many equal salaries exclude no ordinary one. */
function findRangeWithoutOutliers(buckets: SalaryBucket[]): { min: number; max: number } {
  const lowerQuartile = findQuantile(buckets, 0.25);
  const upperQuartile = findQuantile(buckets, 0.75);
  const margin = OUTLIER_SPREAD_FACTOR * Math.max(upperQuartile - lowerQuartile, upperQuartile / 4);
  const amounts = buckets
    .map(({ from }) => from)
    .filter((amount) => amount >= lowerQuartile - margin && amount <= upperQuartile + margin);
  return { min: Math.min(...amounts), max: Math.max(...amounts) };
}

function chooseBinWidth(min: number, max: number, bucketWidth: number): number {
  for (let magnitude = bucketWidth; ; magnitude *= 10) {
    const binWidth = ROUND_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (width) => Math.floor(max / width) - Math.floor(min / width) < MAX_REGULAR_BIN_COUNT,
    );
    if (binWidth) return binWidth;
  }
}

/**
 * Merges ascending `buckets` into contiguous bins of one round width. Outliers go into one extra bin
 * at either end, which may be wider. `bucketWidth` is a power of ten.
 */
export function buildSalaryHistogram(buckets: SalaryBucket[], bucketWidth: number): SalaryBin[] {
  const firstBucket = buckets[0];
  const lastBucket = buckets[buckets.length - 1];
  if (!firstBucket || !lastBucket) return [];

  const { min, max } = findRangeWithoutOutliers(buckets);
  const binWidth = chooseBinWidth(min, max, bucketWidth);
  const roundDown = (amount: number): number => amount - (amount % binWidth);
  const createBin = (from: number, to: number): SalaryBin => ({
    from,
    to,
    count: sumBy(buckets, (bucket) => (bucket.from >= from && bucket.from < to ? bucket.count : 0)),
  });

  const bins: SalaryBin[] = [];
  if (firstBucket.from < roundDown(min)) bins.push(createBin(roundDown(firstBucket.from), roundDown(min)));
  for (let from = roundDown(min); from <= max; from += binWidth) bins.push(createBin(from, from + binWidth));
  const regularEnd = roundDown(max) + binWidth;
  if (lastBucket.from >= regularEnd) bins.push(createBin(regularEnd, roundDown(lastBucket.from) + binWidth));
  return bins;
}
