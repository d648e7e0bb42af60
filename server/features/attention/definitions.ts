import sql, { type Sql } from 'sql-template-tag';
import {
  MONTHS_WITHOUT_FEEDBACK,
  MONTHS_WITHOUT_RAISE,
  MONTHS_WITHOUT_TIME_OFF,
  type AttentionRule,
} from '@/domain/rules/attention';
import { addMonths } from '@/domain/rules/dates';
import { toHundredths } from '@/domain/rules/decimals';
import { LOW_COMPA_RATIO } from '@/domain/rules/lenses';
import {
  isAmong,
  selectEmployed,
  type Population,
  type Selection,
} from '@/server/features/analytics/population';
import { selectPay, selectRating } from '@/server/features/analytics/records';

interface RuleDefinition {
  selection: Selection;
  /** The `lastEventDate` of an entry's reason. It refers to the page's row as `listed`. */
  lastEventDate?: Sql;
}

/** `hire_date` is the latest hire, so a rehire starts every waiting time again. */
function isEmployedSince(date: string): Sql {
  return sql`worker.hire_date <= ${date}`;
}

/** `fromRecords` ends in a WHERE clause. OFFSET 0 keeps the test a lookup per worker. */
function hasNoRecord({ accessPath }: Population, fromRecords: Sql): Sql {
  return accessPath === 'scan'
    ? sql`NOT ${isAmong(sql`job.worker_id`, sql`SELECT worker_id ${fromRecords}`)}`
    : sql`NOT EXISTS (SELECT ${fromRecords} AND worker_id = job.worker_id OFFSET 0)`;
}

function defineUnderpaidTopPerformer(population: Population): RuleDefinition {
  const records = { pay: selectPay(population), rating: selectRating(population) };
  const condition = sql`rating.performance = 3 AND pay.compa_ratio_hundredths < ${toHundredths(LOW_COMPA_RATIO)}`;
  return { selection: selectEmployed(population, records, condition) };
}

function defineOutsideRange(population: Population): RuleDefinition {
  const condition = sql`pay.base_salary_hundredths NOT BETWEEN pay.range_min_hundredths AND pay.range_max_hundredths`;
  return { selection: selectEmployed(population, { pay: selectPay(population) }, condition) };
}

function defineNoRaise(population: Population): RuleDefinition {
  const cutoff = addMonths(population.context.today, -MONTHS_WITHOUT_RAISE);
  const condition = sql`${isEmployedSince(cutoff)} AND pay.last_raise_date <= ${cutoff}`;
  return {
    selection: selectEmployed(population, { pay: selectPay(population) }, condition),
    lastEventDate: sql`listed.last_raise_date`,
  };
}

function defineNoTimeOff(population: Population): RuleDefinition {
  const { tenantId, today } = population.context;
  const cutoff = addMonths(today, -MONTHS_WITHOUT_TIME_OFF);
  const fromTakenTimeOff = sql`
    FROM time_off_requests WHERE tenant_id = ${tenantId} AND status = 'approved' AND start_date <= ${today}`;
  const fromRecentTimeOff = sql`${fromTakenTimeOff} AND end_date > ${cutoff}`;
  return {
    selection: selectEmployed(
      population,
      {},
      sql`${isEmployedSince(cutoff)} AND ${hasNoRecord(population, fromRecentTimeOff)}`,
    ),
    lastEventDate: sql`(SELECT max(end_date) ${fromTakenTimeOff} AND worker_id = listed.worker_id GROUP BY worker_id)`,
  };
}

// The viewer reads all feedback about those they oversee, except an admin's "manager only" feedback about themselves.
function defineNoFeedback(population: Population): RuleDefinition {
  const { tenantId, today, timeZone, viewer } = population.context;
  const cutoff = addMonths(today, -MONTHS_WITHOUT_FEEDBACK);
  const fromReadableFeedback = sql`
    FROM feedback WHERE tenant_id = ${tenantId} AND (worker_id <> ${viewer.id} OR visibility = 'workerAndManager')`;
  const fromRecentFeedback = sql`
    ${fromReadableFeedback} AND created_at >= (SELECT (${cutoff}::date + 1)::timestamp AT TIME ZONE ${timeZone})`;
  return {
    selection: selectEmployed(
      population,
      {},
      sql`${isEmployedSince(cutoff)} AND ${hasNoRecord(population, fromRecentFeedback)}`,
    ),
    lastEventDate: sql`(
      SELECT (max(created_at) AT TIME ZONE ${timeZone})::date ${fromReadableFeedback} AND worker_id = listed.worker_id)`,
  };
}

export const RULE_DEFINITIONS: Record<AttentionRule, (population: Population) => RuleDefinition> = {
  underpaidTopPerformer: defineUnderpaidTopPerformer,
  outsideRange: defineOutsideRange,
  noRaise: defineNoRaise,
  noTimeOff: defineNoTimeOff,
  noFeedback: defineNoFeedback,
};
