import sql, { type Sql } from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { isBelowPath } from './conditions';

function selectLastSegment(path: string | Sql): Sql {
  return sql`split_part(${path}, '.', -2)`;
}

/** One lookup, for choosing a query plan. It leaves out the workers with a scheduled exit. */
export function selectApproximateTeamSize({ tenantId }: TenantContext, path: string | Sql): Sql {
  return sql`coalesce((
    SELECT team_size FROM team_counts WHERE tenant_id = ${tenantId} AND path_segment = ${selectLastSegment(path)}), 0)`;
}

/** Selects `report_count` and `team_size` of the active workers below `path`. An empty path is the tenant's. */
export function selectTeamCounts({ tenantId, today }: TenantContext, path: string | Sql): Sql {
  const segment = selectLastSegment(path);
  return sql`
    SELECT coalesce(sum(report_count), 0) AS report_count, coalesce(sum(team_size), 0) AS team_size FROM (
      SELECT report_count, team_size FROM team_counts WHERE tenant_id = ${tenantId} AND path_segment = ${segment}
      UNION ALL
      SELECT (split_part(leaver.path, '.', -3) = ${segment})::integer, 1 FROM workers leaver
      WHERE leaver.tenant_id = ${tenantId} AND ${isBelowPath('leaver', path)}
        AND leaver.exit_date > ${today} AND leaver.org_unit_id IS NOT NULL
    ) part`;
}
