import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import type { Grant, NewGrant } from '@/domain/api/grants';
import { toHundredths } from '@/domain/rules/decimals';
import { formatHours, sumHours } from '@/domain/rules/timeOff';
import { alertOtherAdmins } from '@/server/features/inbox/adminAlerts';
import { loadTimeOffType } from '@/server/features/timeOffTypes/queries';
import { loadWorker } from '@/server/features/workers/queries';
import { writeAuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { assertCurrentVersion, RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockWorkers } from '@/server/platform/locks';
import { reconcileCarryOver } from './carryOver';
import { loadGrant } from './queries';

const AUDITED_FIELDS = ['typeName', 'year', 'hours'] as const;

async function applySideEffects(
  context: ViewerContext,
  { id, workerId, year }: Grant,
  action: string,
  { before, after }: { before?: Grant; after?: Grant },
): Promise<void> {
  writeAuditEntry(context, {
    entityType: 'grant',
    entityId: id,
    action,
    workerId,
    before: before && pick(before, AUDITED_FIELDS),
    after: after && pick(after, AUDITED_FIELDS),
  });
  const nextYear = Math.min(year, before?.year ?? year) + 1;
  await reconcileCarryOver(context, { workerIds: [workerId], firstYear: nextYear });
  await alertOtherAdmins(context, workerId, 'grant');
}

/** Refuses an unknown worker or type, and a second grant for the same worker, type and year. */
async function assertGrantKeyAvailable(
  context: ViewerContext,
  { workerId, typeId, year }: Pick<Grant, 'workerId' | 'typeId' | 'year'>,
): Promise<void> {
  const [worker, type, duplicate] = await Promise.all([
    loadWorker(context, workerId, 'workerId'),
    loadTimeOffType(context, typeId, 'typeId'),
    context.db.queryOptionalRow(sql`
      SELECT FROM time_off_grants
      WHERE tenant_id = ${context.tenantId} AND worker_id = ${workerId} AND year = ${year} AND type_id = ${typeId}`),
  ]);
  if (duplicate) {
    const message = `${worker.fullName} already has a grant of ${type.name} for ${year}. Edit that grant instead.`;
    throw new RuleError('duplicate_grant', message, 'year');
  }
}

async function lockGrant(context: ViewerContext, id: string): Promise<Grant> {
  const { workerId } = await loadGrant(context, id);
  lockWorkers(context, [workerId]);
  const grant = await loadGrant(context, id);
  return grant;
}

function assertCoversDrawnHours(
  { used, pending, typeName, year }: Grant,
  hours: number,
  field?: string,
): void {
  const drawnHours = sumHours([used, pending]);
  if (hours < drawnHours) {
    const message = `This grant of ${typeName} for ${year} must keep at least ${formatHours(drawnHours)}, which are already approved or pending.`;
    throw new RuleError('grant_in_use', message, field);
  }
}

export async function createGrant(context: ViewerContext, input: NewGrant): Promise<Grant> {
  const { workerId, typeId, year, hours } = input;
  lockWorkers(context, [workerId]);
  const { id, isRepeat } = await reserveRecordId(context, 'grant', input);
  if (isRepeat) return loadGrant(context, id);
  await assertGrantKeyAvailable(context, input);
  context.db.enqueue(sql`
    INSERT INTO time_off_grants (tenant_id, id, worker_id, type_id, year, hours_hundredths)
    VALUES (${context.tenantId}, ${id}, ${workerId}, ${typeId}, ${year}, ${toHundredths(hours)})`);
  const grant = await loadGrant(context, id);
  await applySideEffects(context, grant, 'created', { after: grant });
  return grant;
}

export async function updateGrant(
  context: ViewerContext,
  id: string,
  changes: Partial<NewGrant> & { version?: number | null },
): Promise<Grant> {
  const before = await lockGrant(context, id);
  assertCurrentVersion(before, changes.version);
  const {
    workerId = before.workerId,
    typeId = before.typeId,
    year = before.year,
    hours = before.hours,
  } = changes;
  if (workerId !== before.workerId) {
    const message = 'A grant cannot move to another worker. Delete it and create a new one.';
    throw new RuleError('immutable_worker', message, 'workerId');
  }
  const isMoved = typeId !== before.typeId || year !== before.year;
  if (!isMoved && hours === before.hours) return before;
  if (isMoved) {
    // The previous type and year are left with 0 hours.
    assertCoversDrawnHours(before, 0, year === before.year ? 'typeId' : 'year');
    await assertGrantKeyAvailable(context, { workerId, typeId, year });
  }
  assertCoversDrawnHours(before, hours, 'hours');
  const maxCarryOver = isMoved ? 0 : toHundredths(hours);
  context.db.enqueue(sql`
    UPDATE time_off_grants
    SET type_id = ${typeId}, year = ${year}, hours_hundredths = ${toHundredths(hours)},
        carry_over_hundredths = least(carry_over_hundredths, ${maxCarryOver}),
        carry_over_cap_hundredths = least(carry_over_cap_hundredths, ${maxCarryOver}), version = version + 1
    WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
  const after = await loadGrant(context, id);
  await applySideEffects(context, after, 'updated', { before, after });
  return after;
}

export async function deleteGrant(context: ViewerContext, id: string): Promise<void> {
  const grant = await lockGrant(context, id);
  assertCoversDrawnHours(grant, 0);
  context.db.enqueue(sql`DELETE FROM time_off_grants WHERE tenant_id = ${context.tenantId} AND id = ${id}`);
  await applySideEffects(context, grant, 'deleted', { before: grant });
}
