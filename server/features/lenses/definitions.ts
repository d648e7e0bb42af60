import sql, { type Sql } from 'sql-template-tag';
import { getWorkWeek } from '@/domain/rules/dates';
import { toHundredths } from '@/domain/rules/decimals';
import { HIGH_COMPA_RATIO, LOW_COMPA_RATIO, type DataLens } from '@/domain/rules/lenses';
import type { Population, Selection } from '@/server/features/analytics/population';
import { PAY_COLUMNS, RATING_COLUMNS, selectPay, selectRating } from '@/server/features/analytics/records';
import { isLiveRequest } from '@/server/features/timeOff/conditions';

interface LensDefinition {
  records: Selection['records'];
  /** Gives each worker one of the lens's `LENS_BANDS`. */
  band: Sql;
  listColumns: Sql;
}

function definePayLens(population: Population): LensDefinition {
  return {
    records: { pay: selectPay(population) },
    band: sql`
      CASE WHEN pay.compa_ratio_hundredths IS NULL THEN 'noRecord'
           WHEN pay.compa_ratio_hundredths < ${toHundredths(LOW_COMPA_RATIO)} THEN 'lowRatio'
           WHEN pay.compa_ratio_hundredths > ${toHundredths(HIGH_COMPA_RATIO)} THEN 'highRatio'
           ELSE 'middleRatio' END`,
    listColumns: PAY_COLUMNS,
  };
}

function defineTalentLens(population: Population): LensDefinition {
  return {
    records: { rating: selectRating(population) },
    band: sql`
      CASE rating.performance
        WHEN 1 THEN 'lowPerformance' WHEN 2 THEN 'middlePerformance' WHEN 3 THEN 'highPerformance'
        ELSE 'unrated' END`,
    listColumns: RATING_COLUMNS,
  };
}

function defineAwayLens({ context: { tenantId, today } }: Population): LensDefinition {
  const { startDate: monday, endDate: friday } = getWorkWeek(today);
  const week = sql`
    SELECT worker_id, bool_or(status = 'approved') AS is_approved,
           json_agg(json_build_object('startDate', start_date, 'endDate', end_date, 'status', status) ORDER BY start_date)
             AS absences
    FROM time_off_requests request
    WHERE tenant_id = ${tenantId} AND start_date <= ${friday} AND end_date >= ${monday} AND ${isLiveRequest('request')}
    GROUP BY worker_id`;
  return {
    records: { week },
    band: sql`CASE week.is_approved WHEN true THEN 'away' WHEN false THEN 'pending' ELSE 'present' END`,
    listColumns: sql`coalesce(week.absences, '[]') AS absences`,
  };
}

export const LENS_DEFINITIONS: Record<DataLens, (population: Population) => LensDefinition> = {
  pay: definePayLens,
  talent: defineTalentLens,
  away: defineAwayLens,
};
