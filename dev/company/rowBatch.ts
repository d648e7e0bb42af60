import type { Pool } from 'pg';
import { NOTIFICATION_KINDS } from '@/domain/api/inbox';
import type { NewNotification } from '@/server/features/inbox/notifications';
import type { AuditEntry } from '@/server/platform/audit';
import type { Calendar } from './calendar';

/** Keyed by column name. Every row of a table must have the same keys. */
export type Row = Record<string, unknown>;

const UNREAD_DAYS = 7;
const AUDITED_DAYS = 90;

/** Inserts the rows in one statement. */
export async function insertRows(pool: Pool, tenantId: string, table: string, rows: Row[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).join(', ');
  await pool.query(
    `INSERT INTO ${table} (tenant_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::${table}, $2)`,
    [tenantId, JSON.stringify(rows)],
  );
}

/** Collects rows for tables that do not reference each other. */
export class RowBatch {
  readonly rowsByTable: Record<string, Row[]> = {};
  /** Kept apart, because the audit log's ids must follow its timestamps across all batches. */
  readonly auditRows: Row[] = [];

  constructor(private readonly calendar: Calendar) {}

  addRow(table: string, row: Row): void {
    (this.rowsByTable[table] ??= []).push(row);
  }

  addNotification(day: number, notification: NewNotification, isRead = day < -UNREAD_DAYS): void {
    const { kind, recipientIds, title, body, targetId, mentionedWorkerId } = notification;
    for (const recipientId of recipientIds) {
      this.addRow('notifications', {
        recipient_id: recipientId,
        kind,
        category: NOTIFICATION_KINDS[kind].category,
        title,
        body,
        target_type: NOTIFICATION_KINDS[kind].targetType,
        target_id: targetId,
        mentioned_worker_id: mentionedWorkerId,
        read: isRead,
        created_at: this.calendar.getTimestamp(day),
      });
    }
  }

  /** Ignores an entry that is older than `AUDITED_DAYS`. */
  addAuditEntry(day: number, actorId: string, entry: AuditEntry): void {
    if (day < -AUDITED_DAYS) return;
    this.auditRows.push({
      actor_id: actorId,
      worker_id: entry.workerId,
      entity_type: entry.entityType,
      entity_id: entry.entityId,
      action: entry.action,
      before: entry.before,
      after: entry.after,
      created_at: this.calendar.getTimestamp(day),
    });
  }
}
