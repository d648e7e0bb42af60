// Validates and stores the options of an exit, which `exits.ts` applies on the exit date.
import sql from 'sql-template-tag';
import type { ExitPlan } from '@/domain/api/roster';
import { formatLongDate } from '@/domain/rules/dates';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import type { WorkerRow } from './queries';
import { isInSubtree, listReportIds, measureSubtrees } from './reportingLines';
import { assertWithinDepthLimit, loadEligibleManager } from './validation';

/** Loads the worker chosen to take over the leaver's reports on `exitDate`. */
export async function loadEligibleSuccessor(
  context: TenantContext,
  leaver: WorkerRow,
  newManagerId: string,
  exitDate: string,
): Promise<WorkerRow> {
  const field = 'newManagerId';
  if (newManagerId === leaver.id) {
    throw new RuleError('cycle', `${leaver.fullName} is the one who leaves. Choose someone else.`, field);
  }
  const successor = await loadEligibleManager(context, newManagerId, { field, isReportActive: true });
  if (successor.exitDate !== null && successor.exitDate <= exitDate) {
    throw new RuleError(
      'inactive_manager',
      `${successor.fullName} leaves on ${formatLongDate(successor.exitDate)}. Choose someone who stays longer.`,
      field,
    );
  }
  if (!isInSubtree(successor, leaver)) {
    const { levelCount } = await measureSubtrees(context, await listReportIds(context, leaver.id));
    assertWithinDepthLimit(successor, levelCount, field);
  }
  return successor;
}

/** Without `plan`, a plan that is already stored stays as it is. */
export function scheduleExit({ db, tenantId }: TenantContext, workerId: string, plan?: ExitPlan): void {
  db.enqueue(sql`
    INSERT INTO scheduled_exits (tenant_id, worker_id, new_manager_id, reopen_position)
    VALUES (${tenantId}, ${workerId}, ${plan?.newManagerId ?? null}, ${plan?.reopenPosition ?? false})
    ON CONFLICT (tenant_id, worker_id) DO UPDATE
    SET new_manager_id = excluded.new_manager_id, reopen_position = excluded.reopen_position
    WHERE ${plan !== undefined}`);
}

export function findExitPlan(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<ExitPlan | undefined> {
  return db.queryOptionalRow<ExitPlan>(sql`
    SELECT plan.new_manager_id, successor.full_name AS new_manager_name, plan.reopen_position
    FROM scheduled_exits plan
    LEFT JOIN workers successor ON successor.tenant_id = plan.tenant_id AND successor.id = plan.new_manager_id
    WHERE plan.tenant_id = ${tenantId} AND plan.worker_id = ${workerId}`);
}

export function deleteExitPlan({ db, tenantId }: TenantContext, workerId: string): void {
  db.enqueue(sql`DELETE FROM scheduled_exits WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
}
