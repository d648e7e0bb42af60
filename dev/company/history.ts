import type { Calendar } from './calendar';
import type { PlannedWorker } from './plan';
import type { SeededRandom } from './random';
import type { RowBatch } from './rowBatch';
import type { TimeOffTypeName } from './timeOffPlan';

/** What the generators of a worker's history share. */
export interface HistoryContext {
  random: SeededRandom;
  calendar: Calendar;
  batch: RowBatch;
  admins: [PlannedWorker, ...PlannedWorker[]];
  timeOffTypeIds: Record<TimeOffTypeName, string>;
  weeksPerRequest: number;
}

/** Covers the current employment only. */
export function isEmployedOn(worker: PlannedWorker, day: number): boolean {
  return worker.hireDay <= day && day < (worker.exitDay ?? Infinity);
}

/** A past, fractional day on which an admin entered a change that takes effect on `effectiveDay`. */
export function pickEntryDay(random: SeededRandom, effectiveDay: number): number {
  return Math.min(effectiveDay, 0) - 1 - 10 * random.getFraction();
}
