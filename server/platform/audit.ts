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

/** Records changes in the transaction that makes them. Fields with equal values before and after are left out. */
export function writeAuditEntries(
  { db, tenantId, actorId, now }: TenantContext,
  entries: AuditEntry[],
): void {
  if (entries.length === 0) return;
  const rows = entries.map(({ before, after, ...entry }) => ({
    ...entry,
    before: pickChangedValues(before, after),
    after: pickChangedValues(after, before),
  }));
  db.enqueue(sql`
    INSERT INTO audit_entries
      (tenant_id, actor_id, worker_id, entity_type, entity_id, action, before, after, created_at)
    SELECT ${tenantId}, ${actorId}, "workerId", "entityType", "entityId", action, before, after, ${now}
    FROM jsonb_to_recordset(${JSON.stringify(rows)})
      AS entry ("workerId" uuid, "entityType" text, "entityId" uuid, action text, before jsonb, after jsonb)`);
}

export function writeAuditEntry(context: TenantContext, entry: AuditEntry): void {
  writeAuditEntries(context, [entry]);
}
