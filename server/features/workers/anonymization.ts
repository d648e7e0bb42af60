// Job periods, pay, ratings, grants and request dates stay, so that past figures do not change.
import sql, { raw, type Sql } from 'sql-template-tag';
import { formatFullName } from '@/domain/rules/names';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import type { WorkerRow } from './queries';

const ANONYMOUS_NAME = { firstName: 'Former', lastName: 'Worker' };

/** A row is deleted when this column names the worker. */
const PERSONAL_ROWS = [
  ['sessions', 'worker_id'],
  ['accounts', 'worker_id'],
  ['password_codes', 'worker_id'],
  ['second_factors', 'worker_id'],
  ['device_registrations', 'worker_id'],
  ['notification_preferences', 'worker_id'],
  ['notifications', 'recipient_id'],
  ['notifications', 'mentioned_worker_id'],
  ['mail_messages', 'worker_id'],
  ['mail_messages', 'mentioned_worker_id'],
  ['feedback', 'worker_id'],
  ['private_notes', 'worker_id'],
  ['private_notes', 'author_id'],
] as const;

/** Replaces each name that is paired with the worker's id, such as `managerName` with `managerId`. */
function replaceAuditedNames(values: Sql, workerId: string): Sql {
  return sql`${values} || (
    SELECT coalesce(jsonb_object_agg(key, ${formatFullName(ANONYMOUS_NAME)}::text), '{}')
    FROM jsonb_object_keys(${values}) AS key
    WHERE key LIKE '%Name' AND ${values} ->> regexp_replace(key, 'Name$', 'Id') = ${workerId})`;
}

function buildErasureStatements(tenantId: string, id: string): Sql[] {
  return [
    ...PERSONAL_ROWS.map(
      ([table, column]) =>
        sql`DELETE FROM ${raw(table)} WHERE tenant_id = ${tenantId} AND ${raw(column)} = ${id}`,
    ),
    sql`
      UPDATE time_off_requests SET comment = NULL, decision_reason = NULL
      WHERE tenant_id = ${tenantId} AND worker_id = ${id}`,
    sql`UPDATE audit_entries SET before = NULL, after = NULL WHERE tenant_id = ${tenantId} AND worker_id = ${id}`,
    sql`
      UPDATE audit_entries
      SET before = ${replaceAuditedNames(sql`before`, id)}, after = ${replaceAuditedNames(sql`after`, id)}
      WHERE tenant_id = ${tenantId} AND id = ANY((SELECT find_audit_entries_mentioning(${id}))::bigint[])`,
  ];
}

export async function anonymizeWorker(
  context: TenantContext,
  { id, fullName, status }: WorkerRow,
): Promise<void> {
  const { db, tenantId } = context;
  if (status === 'active') {
    throw new RuleError(
      'still_active',
      `${fullName} has not left. Deactivate them first, and anonymize them from the exit date on.`,
    );
  }
  const updatedCount = await db.execute(sql`
    UPDATE workers
    SET first_name = ${ANONYMOUS_NAME.firstName}, last_name = ${ANONYMOUS_NAME.lastName},
        email = id || '@anonymized.invalid', location = '', user_enabled = false, anonymized = true,
        version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id} AND NOT anonymized`);
  if (updatedCount === 0) return;
  for (const statement of buildErasureStatements(tenantId, id)) db.enqueue(statement);
  writeAuditEntry(context, { entityType: 'worker', entityId: id, workerId: id, action: 'anonymized' });
}
