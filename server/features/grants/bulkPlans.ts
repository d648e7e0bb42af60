// A bulk action is one query, its plan, which both the preview and the write read.
import sql, { empty, type Sql } from 'sql-template-tag';
import { MAX_GRANT_HOURS, type BulkGrant, type GrantCopy } from '@/domain/api/grants';
import type { AuditValues } from '@/domain/api/audit';
import { toHundredths } from '@/domain/rules/decimals';
import { loadOrgUnit, selectOrgUnitSubtree } from '@/server/features/orgUnits/queries';
import { joinDrawnHours } from '@/server/features/timeOff/conditions';
import { loadTimeOffType } from '@/server/features/timeOffTypes/queries';
import { isActive } from '@/server/features/workers/conditions';
import type { TenantContext } from '@/server/platform/context';

export interface BulkPlan {
  /**
   * One row per grant: its key columns, the worker's `full_name`, `is_changed`, `is_limited` and,
   * in hundredths, `hours`, `carry_over`, `carry_over_cap` and `previous_hours` (null for a new grant).
   */
  query: Sql;
  /** The year of the grants that it writes. */
  year: number;
  auditAction: string;
  auditValues: AuditValues;
}

type BulkTarget = Pick<BulkGrant, 'year' | 'orgUnitId' | 'overwrite'>;

/**
 * `proposals` gives the type, hours and carry-over for one `worker`. OFFSET 0 keeps each lookup an index
 * probe per worker: after a bulk write, the table statistics do not cover the new year. The order of
 * the workers is that of the indexes, so that consecutive probes and inserts touch the same pages.
 */
function buildPlanQuery(
  { tenantId, today }: TenantContext,
  { year, orgUnitId, overwrite }: BulkTarget,
  proposals: Sql,
): Sql {
  const isWritable = sql`(existing.hours IS NULL OR ${overwrite ?? false})`;
  return sql`
    SELECT worker.tenant_id, coalesce(existing.id, gen_random_uuid()) AS id, worker.id AS worker_id,
           worker.full_name, proposal.type_id, ${year}::smallint AS year,
           greatest(proposal.hours, existing.drawn) AS hours, proposal.carry_over, proposal.carry_over_cap,
           existing.hours AS previous_hours,
           ${isWritable} AND (greatest(proposal.hours, existing.drawn), proposal.carry_over, proposal.carry_over_cap)
        IS DISTINCT FROM (existing.hours, existing.carry_over, existing.carry_over_cap) AS is_changed,
           ${isWritable} AND existing.drawn > proposal.hours AS is_limited
    FROM (SELECT * FROM workers WHERE tenant_id = ${tenantId} ORDER BY id) worker
    CROSS JOIN LATERAL (${proposals} OFFSET 0) proposal
    LEFT JOIN LATERAL (
      SELECT id, hours_hundredths AS hours, drawn.total AS drawn,
             carry_over_hundredths AS carry_over, carry_over_cap_hundredths AS carry_over_cap
      FROM time_off_grants time_off_grant ${joinDrawnHours('time_off_grant')}
      WHERE tenant_id = worker.tenant_id AND worker_id = worker.id AND year = ${year} AND type_id = proposal.type_id
      OFFSET 0
    ) existing ON true
    WHERE ${isActive('worker', today)}
      AND worker.hire_date <= ${`${year}-12-31`} AND ${isActive('worker', `${year}-01-01`)}
      ${orgUnitId ? sql`AND worker.org_unit_id IN (SELECT id FROM (${selectOrgUnitSubtree(tenantId, orgUnitId)}) subtree)` : empty}`;
}

/** Refuses an unknown unit or type, and returns their names for the audit entry. */
async function loadTargetNames(
  context: TenantContext,
  { orgUnitId, typeId }: Pick<GrantCopy, 'orgUnitId' | 'typeId'>,
): Promise<AuditValues> {
  return {
    orgUnitName: orgUnitId ? (await loadOrgUnit(context, orgUnitId, 'orgUnitId')).name : undefined,
    typeName: typeId ? (await loadTimeOffType(context, typeId, 'typeId')).name : undefined,
  };
}

export async function planBulkGrant(context: TenantContext, input: BulkGrant): Promise<BulkPlan> {
  const { typeId, year, hours } = input;
  const proposals = sql`
    SELECT ${typeId}::uuid AS type_id, ${toHundredths(hours)}::integer AS hours, 0 AS carry_over, 0 AS carry_over_cap`;
  return {
    query: buildPlanQuery(context, input, proposals),
    year,
    auditAction: 'bulkGranted',
    auditValues: { ...(await loadTargetNames(context, input)), year, hours },
  };
}

export async function planGrantCopy(context: TenantContext, input: GrantCopy): Promise<BulkPlan> {
  const { fromYear, typeId, maxCarryOverHours } = input;
  const year = fromYear + 1;
  const activeTypeIds = sql`ARRAY(SELECT id FROM time_off_types WHERE tenant_id = ${context.tenantId} AND active)`;
  // The source's own carry-over is no part of the yearly allowance, so it does not compound.
  const allowance = sql`(source.hours_hundredths - source.carry_over_hundredths)`;
  const cap = sql`least(${toHundredths(maxCarryOverHours)}, ${toHundredths(MAX_GRANT_HOURS)} - ${allowance})`;
  const carryOver = sql`least(source.hours_hundredths - drawn.total, ${cap})`;
  const proposals = sql`
    SELECT type_id, ${allowance} + ${carryOver} AS hours, ${carryOver} AS carry_over, ${cap} AS carry_over_cap
    FROM time_off_grants source ${joinDrawnHours('source')}
    WHERE tenant_id = worker.tenant_id AND worker_id = worker.id AND year = ${fromYear}
      AND ${typeId ? sql`type_id = ${typeId}` : sql`type_id = ANY(${activeTypeIds})`}`;
  return {
    query: buildPlanQuery(context, { ...input, year }, proposals),
    year,
    auditAction: 'copied',
    auditValues: { ...(await loadTargetNames(context, input)), fromYear, year, maxCarryOverHours },
  };
}
