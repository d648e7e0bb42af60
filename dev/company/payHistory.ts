import { YEAR_DAYS } from './calendar';
import { pickEntryDay, type HistoryContext } from './history';
import { listJobPeriods } from './jobHistory';
import { OFFICES } from './offices';
import type { PlannedWorker } from './plan';
import type { SeededRandom } from './random';

const GROWTH_PER_LEVEL = 1.21;
const GROWTH_PER_YEAR = 1.035;
const REVIEWED_YEAR_COUNT = 3;
const SCHEDULED_RAISE_DAYS = 45;

interface PayChange {
  day: number;
  jobLevel: number;
}

function roundToMultiple(amount: number, step: number): number {
  return Math.round(amount / step) * step;
}

/** Ranges span 0.80 to 1.20, so the outliers fall outside them. */
function pickCompaRatio(random: SeededRandom): number {
  if (random.getBoolean(0.04)) return random.pickItem([0.75, 0.78, 1.23, 1.27]);
  return 0.82 + 0.18 * (random.getFraction() + random.getFraction());
}

/** Pay changes at each hire and promotion, and for most workers on the anniversaries of those. */
function listPayChanges(random: SeededRandom, worker: PlannedWorker): PayChange[] {
  const getsRaises = random.getBoolean(0.93);
  const changes: PayChange[] = [];
  for (const { job, startDay, endDay, startsWithHire } of listJobPeriods(worker)) {
    const { jobLevel } = job;
    if (startsWithHire || changes.at(-1)?.jobLevel !== jobLevel) changes.push({ day: startDay, jobLevel });
    for (let day = startDay + YEAR_DAYS; day < (endDay ?? SCHEDULED_RAISE_DAYS); day += YEAR_DAYS) {
      if (getsRaises && day > -REVIEWED_YEAR_COUNT * YEAR_DAYS) changes.push({ day, jobLevel });
    }
  }
  return changes;
}

export function addPayHistory(
  { random, calendar, batch, admins }: HistoryContext,
  worker: PlannedWorker,
): void {
  const { currency, baseMidpoint } = OFFICES[worker.location];
  const compaRatio = pickCompaRatio(random);
  let previousSalary = 0;
  let lastRaiseDate: string | undefined;
  listPayChanges(random, worker).forEach(({ day, jobLevel }, index, changes) => {
    const id = random.getUuid();
    const effectiveDate = calendar.getDate(day);
    const nextChange = changes[index + 1];
    const growth = GROWTH_PER_LEVEL ** (jobLevel - 1) * GROWTH_PER_YEAR ** Math.ceil(day / YEAR_DAYS);
    const rangeMid = roundToMultiple(baseMidpoint * growth, 500);
    const rangeMin = rangeMid - rangeMid / 5;
    const rangeMax = rangeMid + rangeMid / 5;
    const baseSalary = roundToMultiple(rangeMid * compaRatio, 100);
    if (baseSalary > previousSalary) lastRaiseDate = effectiveDate;
    previousSalary = baseSalary;
    batch.addRow('compensation_records', {
      id,
      worker_id: worker.id,
      effective_date: effectiveDate,
      valid_to: nextChange ? calendar.getDate(nextChange.day) : 'infinity',
      last_raise_date: lastRaiseDate,
      currency,
      base_salary_hundredths: baseSalary * 100,
      range_min_hundredths: rangeMin * 100,
      range_mid_hundredths: rangeMid * 100,
      range_max_hundredths: rangeMax * 100,
    });
    batch.addAuditEntry(pickEntryDay(random, day), admins[0].id, {
      entityType: 'compensation',
      entityId: id,
      workerId: worker.id,
      action: 'created',
      after: { effectiveDate, baseSalary, currency, rangeMin, rangeMid, rangeMax },
    });
  });
}
