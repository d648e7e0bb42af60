import sql from 'sql-template-tag';
import { fromHundredths } from '@/domain/rules/decimals';
import { joinDrawnHours } from '@/server/features/timeOff/conditions';
import { REQUEST_BALANCE } from '@/server/features/timeOff/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';

/** A grant that takes hours from the previous year's grant. The hours are in hundredths. */
interface ReceivingGrant {
  id: string;
  workerId: string;
  year: number;
  hours: number;
  carryOver: number;
  available: number;
  /** The carry-over that the previous year's available hours and the cap allow. */
  allowedCarryOver: number;
}

function listReceivingGrants(
  { db, tenantId }: TenantContext,
  requestIds: string[],
): Promise<ReceivingGrant[]> {
  return db.queryRows<ReceivingGrant>(sql`
    SELECT DISTINCT target.id, target.worker_id, target.year, target.hours_hundredths AS hours,
      target.carry_over_hundredths AS carry_over, target.hours_hundredths - drawn.total AS available,
      least(target.carry_over_cap_hundredths, (SELECT available * 100 FROM ${REQUEST_BALANCE} balance))
        AS allowed_carry_over
    FROM time_off_requests request
    JOIN time_off_grants target ON target.tenant_id = request.tenant_id AND target.worker_id = request.worker_id
      AND target.year = request.year + 1 AND target.type_id = request.type_id
    ${joinDrawnHours('target')}
    WHERE request.tenant_id = ${tenantId} AND request.id = ${matchAnyId(requestIds)}
      AND target.carry_over_cap_hundredths > 0`);
}

/**
 * Keeps the next year's carry-over equal to what is left after these requests changed status, so that no
 * hour is spent twice. Returns false when the next year has already drawn more than is left.
 */
export async function reconcileCarryOver(context: TenantContext, requestIds: string[]): Promise<boolean> {
  const grants = await listReceivingGrants(context, requestIds);
  for (const { id, workerId, year, hours, carryOver, available, allowedCarryOver } of grants) {
    const change = Math.max(allowedCarryOver - carryOver, -available);
    if (change === 0) continue;
    await context.db.execute(sql`
      UPDATE time_off_grants
      SET hours_hundredths = ${hours + change}, carry_over_hundredths = ${carryOver + change}, version = version + 1
      WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
    await writeAuditEntry(context, {
      entityType: 'grant',
      entityId: id,
      action: 'recalculated',
      workerId,
      before: { hours: fromHundredths(hours), carryOverHours: fromHundredths(carryOver) },
      after: {
        year,
        hours: fromHundredths(hours + change),
        carryOverHours: fromHundredths(carryOver + change),
      },
    });
  }
  return grants.every(
    ({ carryOver, allowedCarryOver, available }) => carryOver - allowedCarryOver <= available,
  );
}
