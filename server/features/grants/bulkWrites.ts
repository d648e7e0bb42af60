import sql from 'sql-template-tag';
import type { BulkGrantPreview, BulkGrantResult } from '@/domain/api/grants';
import { alertOtherAdmins } from '@/server/features/inbox/adminAlerts';
import { joinWorkerAndType } from '@/server/features/timeOff/conditions';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext, ViewerContext } from '@/server/platform/context';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockOrganization } from '@/server/platform/locks';
import { refreshStatistics } from '@/server/platform/statistics';
import type { BulkPlan } from './bulkPlans';
import { reconcileCarryOver } from './carryOver';

const PREVIEW_EXAMPLE_COUNT = 10;

const RESULT_COLUMNS = sql`
  count(*) FILTER (WHERE previous_hours IS NULL) AS created_count,
  count(*) FILTER (WHERE is_changed AND previous_hours IS NOT NULL) AS updated_count,
  count(*) FILTER (WHERE NOT is_changed) AS unchanged_count,
  count(*) FILTER (WHERE is_limited) AS limited_count,
  coalesce(sum(hours) FILTER (WHERE is_changed), 0) * 0.01 AS total_hours,
  coalesce(sum(carry_over) FILTER (WHERE is_changed), 0) * 0.01 AS carry_over_hours`;

export async function previewPlan({ db }: TenantContext, plan: BulkPlan): Promise<BulkGrantPreview> {
  return db.queryRow<BulkGrantPreview>(sql`
    WITH plan AS MATERIALIZED (${plan.query})
    SELECT ${RESULT_COLUMNS}, to_json(ARRAY(
      SELECT json_build_object(
        'worker', ${buildWorkerSummary('worker')}, 'typeName', type.name, 'hours', example.hours * 0.01,
        'carryOverHours', example.carry_over * 0.01, 'previousHours', example.previous_hours * 0.01)
      FROM (
        SELECT * FROM plan WHERE is_changed ORDER BY full_name, worker_id, type_id LIMIT ${PREVIEW_EXAMPLE_COUNT}
      ) example ${joinWorkerAndType('example')}
      ORDER BY worker.full_name, worker.id, type.name)) AS examples
    FROM plan`);
}

/**
 * Writes the plan's grants. An overwritten grant gets its own audit entry, which keeps its previous hours, and
 * so does the acting admin's. The other new grants are covered by the one entry of the bulk action.
 */
async function writeGrants(
  { db, tenantId, now, viewer }: ViewerContext,
  plan: BulkPlan,
): Promise<BulkGrantResult & { changesViewer: boolean | null }> {
  return db.queryRow(sql`
    WITH plan AS MATERIALIZED (${plan.query}),
    inserted AS (
      INSERT INTO time_off_grants
        (tenant_id, id, worker_id, type_id, year, hours_hundredths, carry_over_hundredths, carry_over_cap_hundredths)
      SELECT tenant_id, id, worker_id, type_id, year, hours, carry_over, carry_over_cap
      FROM plan WHERE previous_hours IS NULL
    ), overwritten AS (
      UPDATE time_off_grants existing
      SET hours_hundredths = plan.hours, carry_over_hundredths = plan.carry_over,
          carry_over_cap_hundredths = plan.carry_over_cap, version = existing.version + 1
      FROM plan
      WHERE existing.tenant_id = ${tenantId} AND existing.id = plan.id AND is_changed AND previous_hours IS NOT NULL
    ), audited AS (
      INSERT INTO audit_entries
        (tenant_id, actor_id, worker_id, entity_type, entity_id, action, before, after, created_at)
      SELECT tenant_id, ${viewer.id}, worker_id, 'grant', id,
             CASE WHEN previous_hours IS NULL THEN 'created' ELSE 'updated' END,
             CASE WHEN previous_hours IS NOT NULL THEN jsonb_build_object('hours', previous_hours * 0.01) END,
             jsonb_build_object(
               'typeName', (SELECT name FROM time_off_types WHERE tenant_id = ${tenantId} AND id = plan.type_id),
               'year', year, 'hours', hours * 0.01),
             ${now}
      FROM plan WHERE is_changed AND (previous_hours IS NOT NULL OR worker_id = ${viewer.id})
    )
    SELECT ${RESULT_COLUMNS}, bool_or(is_changed AND worker_id = ${viewer.id}) AS changes_viewer FROM plan`);
}

export async function applyBulkAction<Input extends { id?: string | null }>(
  context: ViewerContext,
  input: Input,
  buildPlan: (context: TenantContext, input: Input) => Promise<BulkPlan>,
): Promise<BulkGrantResult> {
  const { db, tenantId, viewer } = context;
  lockOrganization(context);
  const { id, isRepeat } = await reserveRecordId(context, 'bulkGrant', input);
  if (isRepeat) {
    const storedAction = await db.queryRow<{ result: BulkGrantResult }>(
      sql`SELECT result FROM bulk_grant_results WHERE tenant_id = ${tenantId} AND id = ${id}`,
    );
    return storedAction.result;
  }
  const plan = await buildPlan(context, input);
  const { changesViewer, ...result } = await writeGrants(context, plan);
  await refreshStatistics(context, 'time_off_grants', result.createdCount);
  await db.execute(
    sql`INSERT INTO bulk_grant_results (tenant_id, id, result) VALUES (${tenantId}, ${id}, ${result})`,
  );
  writeAuditEntry(context, {
    entityType: 'grant',
    entityId: null,
    action: plan.auditAction,
    after: { ...plan.auditValues, createdCount: result.createdCount, updatedCount: result.updatedCount },
  });
  await reconcileCarryOver(context, { firstYear: plan.year + 1 });
  if (changesViewer) await alertOtherAdmins(context, viewer.id, 'grant');
  return result;
}
