// The dated records that a selection joins, under the aliases `pay` and `rating`.
import sql, { type Sql } from 'sql-template-tag';
import { getYear } from '@/domain/rules/dates';
import type { Population } from './population';

/** Each worker's pay record on the last day of the period. */
export function selectPay({ context, periodEnd }: Population): Sql {
  return sql`
    SELECT * FROM compensation_records
    WHERE tenant_id = ${context.tenantId} AND effective_date <= ${periodEnd} AND valid_to > ${periodEnd}`;
}

/** Each worker's latest rating up to the year in which the period ends. */
export function selectRating({ context, periodEnd }: Population): Sql {
  const year = getYear(periodEnd);
  return sql`
    SELECT * FROM talent_ratings
    WHERE tenant_id = ${context.tenantId} AND year <= ${year} AND valid_to_year > ${year}`;
}

export const PAY_COLUMNS = sql`
  pay.currency, pay.base_salary_hundredths * 0.01 AS base_salary, pay.compa_ratio_hundredths * 0.01 AS compa_ratio,
  pay.range_min_hundredths * 0.01 AS range_min, pay.range_mid_hundredths * 0.01 AS range_mid,
  pay.range_max_hundredths * 0.01 AS range_max`;

export const RATING_COLUMNS = sql`rating.year AS rating_year, rating.performance, rating.potential`;

/**
 * The median of a column of hundredths as a decimal, rounded half up. The mean of two such integers
 * is exact in double precision, and ends in .0 or .5.
 */
export function selectMedian(hundredths: Sql): Sql {
  return sql`ceil(percentile_cont(0.5) WITHIN GROUP (ORDER BY ${hundredths}))::bigint * 0.01`;
}
