import sql, { type Sql } from 'sql-template-tag';
import { selectApproximateTeamSize } from '@/server/features/workers/teamCounts';
import type { ViewerContext } from '@/server/platform/context';
import type { PlanMode } from '@/server/platform/planner';

/**
 * How a query reaches its rows: by scanning and hashing the tenant's tables, or by index lookups that
 * start from one table. The planner cannot choose, since it knows the size of neither scope nor tenant.
 */
export type AccessPath = 'scan' | 'fromWorkers' | 'fromOrgUnits' | 'fromJobs' | 'inNameOrder' | 'inPayOrder';

export const PLAN_MODES: Partial<Record<AccessPath, PlanMode>> = {
  scan: 'scan',
  inNameOrder: 'indexOrder',
  inPayOrder: 'indexOrder',
};

/** The index lookups for one worker cost about as much as scanning this many workers. */
const LOOKUP_TO_SCAN_COST_RATIO = 6;
const MAX_LOOKUP_COUNT = 15_000;

async function isSmallShareOfTenant(context: ViewerContext, selectWorkerCount: Sql): Promise<boolean> {
  const { workerCount, tenantSize } = await context.db.queryRow<{
    workerCount: number;
    tenantSize: number;
  }>(sql`
    SELECT (${selectWorkerCount}) AS worker_count, ${selectApproximateTeamSize(context, '')} AS tenant_size`);
  return workerCount < Math.min(MAX_LOOKUP_COUNT, tenantSize / LOOKUP_TO_SCAN_COST_RATIO);
}

/** The workers lie below `scopePath`, in the units that `orgUnitIds` selects. Each is absent when it limits nothing. */
export async function chooseAccessPath(
  context: ViewerContext,
  scopePath: string | undefined,
  orgUnitIds: Sql | undefined,
): Promise<AccessPath> {
  const teamSize = scopePath && selectApproximateTeamSize(context, scopePath);
  if (teamSize && (await isSmallShareOfTenant(context, teamSize))) return 'fromWorkers';
  const memberCount =
    orgUnitIds &&
    sql`
    SELECT count(*) FROM (
      SELECT FROM workers WHERE tenant_id = ${context.tenantId} AND org_unit_id = ANY(ARRAY(${orgUnitIds}))
      LIMIT ${MAX_LOOKUP_COUNT}
    ) member`;
  if (memberCount && (await isSmallShareOfTenant(context, memberCount))) return 'fromOrgUnits';
  return 'scan';
}
