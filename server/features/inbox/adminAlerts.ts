import sql from 'sql-template-tag';
import { isActive } from '@/server/features/workers/conditions';
import type { ViewerContext } from '@/server/platform/context';
import { sendNotification } from './notifications';

const SUBJECT_LABELS = { pay: 'pay', rating: 'talent rating', grant: 'time off grant' } as const;

/** Alerts the other admins when `workerId` is the acting admin. The alert carries no value. */
export async function alertOtherAdmins(
  context: ViewerContext,
  workerId: string,
  subject: keyof typeof SUBJECT_LABELS,
): Promise<void> {
  const { db, tenantId, today, viewer } = context;
  if (workerId !== viewer.id) return;
  const admins = await db.queryRows<{ id: string }>(sql`
    SELECT id FROM workers admin
    WHERE tenant_id = ${tenantId} AND role = 'admin' AND id <> ${viewer.id} AND ${isActive('admin', today)}`);
  await sendNotification(context, {
    kind: 'adminSelfChange',
    recipientIds: admins.map(({ id }) => id),
    title: `${viewer.fullName} changed their own ${SUBJECT_LABELS[subject]}`,
    body: 'Review the change in the audit log',
    targetId: viewer.id,
    mentionedWorkerId: viewer.id,
  });
}
