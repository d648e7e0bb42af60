// A copied grant stays linked to the previous year's: its carry-over is that year's available hours, up
// to the cap. Every write to a grant or to a request's status must call `reconcileCarryOver`.
import sql, { empty, type Sql } from 'sql-template-tag';
import { getYear } from '@/domain/rules/dates';
import { joinDrawnHours } from '@/server/features/timeOff/conditions';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';

interface GrantFilter {
  /** Undefined selects the whole tenant. */
  workerIds?: string[];
  typeId?: string;
  firstYear: number;
}

interface PassResult {
  changedCount: number;
  overdrawnCount: number;
}

/** `shortfall` is the carry-over that the previous year no longer covers, and is negative when it covers more. */
function selectLinkedGrants(tenantId: string, { workerIds, typeId, firstYear }: GrantFilter): Sql {
  return sql`
    SELECT target.id, target.hours_hundredths - drawn.total AS available,
      target.carry_over_hundredths - least(target.carry_over_cap_hundredths, coalesce((
        SELECT source.hours_hundredths - drawn.total FROM time_off_grants source ${joinDrawnHours('source')}
        WHERE source.tenant_id = target.tenant_id AND source.worker_id = target.worker_id
          AND source.year = target.year - 1 AND source.type_id = target.type_id
      ), 0)) AS shortfall
    FROM time_off_grants target ${joinDrawnHours('target')}
    WHERE target.tenant_id = ${tenantId} AND target.year >= ${firstYear} AND target.carry_over_cap_hundredths > 0
      ${workerIds ? sql`AND target.worker_id = ${matchAnyId(workerIds)}` : empty}
      ${typeId ? sql`AND target.type_id = ${typeId}` : empty}`;
}

function runReconciliationPass(
  { db, tenantId, actorId, now }: TenantContext,
  filter: GrantFilter,
): Promise<PassResult> {
  return db.queryRow<PassResult>(sql`
    WITH linked AS MATERIALIZED (${selectLinkedGrants(tenantId, filter)}),
    changed AS (
      UPDATE time_off_grants target
      SET hours_hundredths = hours_hundredths - reduction,
          carry_over_hundredths = carry_over_hundredths - reduction, version = version + 1
      FROM (SELECT id, least(shortfall, available) AS reduction FROM linked) change
      WHERE target.tenant_id = ${tenantId} AND target.id = change.id AND reduction <> 0
      RETURNING target.id, worker_id, year, reduction * 0.01 AS reduction,
                hours_hundredths * 0.01 AS hours, carry_over_hundredths * 0.01 AS carry_over
    ), audited AS (
      INSERT INTO audit_entries (tenant_id, actor_id, worker_id, entity_type, entity_id, action, before, after, created_at)
      SELECT ${tenantId}, ${actorId}, worker_id, 'grant', id, 'recalculated',
             jsonb_build_object('hours', hours + reduction, 'carryOverHours', carry_over + reduction),
             jsonb_build_object('year', year, 'hours', hours, 'carryOverHours', carry_over), ${now}
      FROM changed
    )
    SELECT (SELECT count(*) FROM changed) AS changed_count,
           (SELECT count(*) FROM linked WHERE shortfall > available) AS overdrawn_count`);
}

/**
 * Recalculates the carry-over of the selected grants, never below their approved and pending hours.
 * Returns false when one of them has booked hours that its previous year no longer covers.
 */
export async function reconcileCarryOver(context: TenantContext, filter: GrantFilter): Promise<boolean> {
  const { changedCount, overdrawnCount } = await runReconciliationPass(context, filter);
  // A changed grant can be the source of a further year, which the next pass reaches.
  return changedCount > 0 ? reconcileCarryOver(context, filter) : overdrawnCount === 0;
}

/** The grants whose carry-over can change when these requests release their hours. */
export function buildReleaseFilter(requests: { workerId: string; startDate: string }[]): GrantFilter {
  return {
    workerIds: requests.map(({ workerId }) => workerId),
    firstYear: Math.min(...requests.map(({ startDate }) => getYear(startDate))),
  };
}
