import pickBy from 'lodash/pickBy';
import sql from 'sql-template-tag';
import type { AuditEntityType, AuditValues } from '@/domain/api/audit';
import type { TenantContext } from './context';

export interface AuditEntry {
  entityType: AuditEntityType;
  /** Null for a bulk action. */
  entityId: string | null;
  /** A camelCase past participle, such as 'created', 'updated', 'deleted' or 'approved'. */
  action: string;
  /** The worker whom the record is about. */
  workerId?: string | null;
  before?: AuditValues;
  after?: AuditValues;
}

function pickChangedValues(values?: AuditValues, otherValues?: AuditValues): AuditValues | null {
  return values ? pickBy(values, (value, field) => value !== otherValues?.[field]) : null;
}

/** Records a change in the transaction that makes it. Fields with equal values before and after are left out. */
export async function writeAuditEntry(
  { db, tenantId, actorId, now }: TenantContext,
  { entityType, entityId, action, workerId = null, before, after }: AuditEntry,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO audit_entries
      (tenant_id, actor_id, worker_id, entity_type, entity_id, action, before, after, created_at)
    VALUES (${tenantId}, ${actorId}, ${workerId}, ${entityType}, ${entityId}, ${action},
            ${pickChangedValues(before, after)}, ${pickChangedValues(after, before)}, ${now})`);
}
