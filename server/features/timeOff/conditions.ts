// SQL fragments for grants and requests, shared by every feature. `alias` is a literal table alias.
import sql, { raw, type Sql } from 'sql-template-tag';

/** The SQL form of `isLiveStatus`. */
export function isLiveRequest(alias: string): Sql {
  return sql`${raw(alias)}.status IN ('pending', 'approved')`;
}

/** Joins `drawn.used`, `drawn.pending` and `drawn.total`, in hundredths, to a row of `time_off_grants`. */
export function joinDrawnHours(alias: string): Sql {
  const grant = raw(alias);
  return sql`
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(total_hours_hundredths) FILTER (WHERE status = 'approved'), 0) AS used,
             coalesce(sum(total_hours_hundredths) FILTER (WHERE status = 'pending'), 0) AS pending,
             coalesce(sum(total_hours_hundredths), 0) AS total
      FROM time_off_requests live
      WHERE live.tenant_id = ${grant}.tenant_id AND live.worker_id = ${grant}.worker_id
        AND live.year = ${grant}.year AND live.type_id = ${grant}.type_id AND ${isLiveRequest('live')}
    ) drawn`;
}

/** The figures of a balance in hours, for `time_off_grant` joined with `joinDrawnHours`. */
export const BALANCE_COLUMNS = sql`
  time_off_grant.hours_hundredths * 0.01 AS granted, drawn.used * 0.01 AS used, drawn.pending * 0.01 AS pending,
  (time_off_grant.hours_hundredths - drawn.total) * 0.01 AS available`;

/**
 * Joins `worker` and `type` to a grant or request. OFFSET 0 keeps both as lookups by key, also for a tenant
 * or year that is newer than the table statistics, where a plain join can take quadratic time.
 */
export function joinWorkerAndType(alias: string): Sql {
  const record = raw(alias);
  return sql`
    CROSS JOIN LATERAL (
      SELECT * FROM workers WHERE tenant_id = ${record}.tenant_id AND id = ${record}.worker_id OFFSET 0) worker
    CROSS JOIN LATERAL (
      SELECT name FROM time_off_types WHERE tenant_id = ${record}.tenant_id AND id = ${record}.type_id OFFSET 0) type`;
}
