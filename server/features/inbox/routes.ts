import sql, { empty } from 'sql-template-tag';
import { inboxRoutes, NOTIFICATION_CATEGORIES, type NotificationPreference } from '@/domain/api/inbox';
import { summarizePendingApprovals } from '@/server/features/approvals/queries';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { countUnreadItems, listInboxItems, lockOwnInboxItem } from './queries';

const LATEST_UNREAD_COUNT = 5;

export const inboxEndpoints: Endpoint[] = [
  defineEndpoint(inboxRoutes.listInboxItems, (context, { query }) =>
    listInboxItems(context, query.category ? [query.category] : NOTIFICATION_CATEGORIES, query),
  ),

  defineEndpoint(inboxRoutes.getInboxSummary, async (context) => {
    const [unreadCounts, unreadPage, pendingApprovals] = await Promise.all([
      countUnreadItems(context),
      listInboxItems(context, ['notification', 'alert'], { unreadOnly: true, limit: LATEST_UNREAD_COUNT }),
      summarizePendingApprovals(context),
    ]);
    return { unreadCounts, latestUnread: unreadPage.items, pendingApprovals };
  }),

  defineEndpoint(inboxRoutes.updateInboxItem, async (context, { params, body }) => {
    const item = await lockOwnInboxItem(context, params.id);
    // An approval item exists only while its request is pending, and stays until that is settled.
    const changes = body.dismissed && item.category === 'approval' ? { read: true, dismissed: false } : body;
    const read = changes.read ?? item.read;
    const dismissed = changes.dismissed ?? item.dismissed;
    await context.db.execute(sql`
      UPDATE notifications SET read = ${read}, dismissed = ${dismissed}
      WHERE tenant_id = ${context.tenantId} AND id = ${item.id}`);
    return { ...item, read, dismissed };
  }),

  defineEndpoint(inboxRoutes.markInboxRead, async ({ db, tenantId, viewer }, { body }) => {
    // A locked item is being settled or changed. Waiting for it could deadlock with a bulk approval.
    await db.execute(sql`
      UPDATE notifications SET read = true
      WHERE tenant_id = ${tenantId} AND id = ANY(ARRAY(
        SELECT id FROM notifications
        WHERE tenant_id = ${tenantId} AND recipient_id = ${viewer.id} AND NOT read AND NOT dismissed
          ${body.category ? sql`AND category = ${body.category}` : empty}
          ${body.targetId ? sql`AND target_id = ${body.targetId}` : empty}
        FOR UPDATE SKIP LOCKED))`);
  }),

  defineEndpoint(inboxRoutes.listPreferences, async ({ db, tenantId, viewer }) => {
    const stored = await db.queryRows<NotificationPreference>(sql`
      SELECT category, push_enabled, email_enabled FROM notification_preferences
      WHERE tenant_id = ${tenantId} AND worker_id = ${viewer.id}`);
    const items = NOTIFICATION_CATEGORIES.map((category) => ({
      category,
      pushEnabled: true,
      emailEnabled: true,
      ...stored.find((preference) => preference.category === category),
    }));
    return { items, nextCursor: null };
  }),

  defineEndpoint(inboxRoutes.updatePreference, ({ db, tenantId, viewer }, { params, body }) => {
    const { pushEnabled = null, emailEnabled = null } = body;
    return db.queryRow<NotificationPreference>(sql`
      INSERT INTO notification_preferences AS preference (tenant_id, worker_id, category, push_enabled, email_enabled)
      VALUES (${tenantId}, ${viewer.id}, ${params.category}, ${pushEnabled ?? true}, ${emailEnabled ?? true})
      ON CONFLICT (tenant_id, worker_id, category) DO UPDATE
        SET push_enabled = coalesce(${pushEnabled}, preference.push_enabled),
            email_enabled = coalesce(${emailEnabled}, preference.email_enabled)
      RETURNING category, push_enabled, email_enabled`);
  }),

  defineEndpoint(inboxRoutes.registerDevice, async ({ db, tenantId, now, viewer }, { body }) => {
    await db.execute(sql`
      INSERT INTO device_registrations (tenant_id, worker_id, installation_id, platform, updated_at)
      VALUES (${tenantId}, ${viewer.id}, ${body.installationId}, ${body.platform}, ${now})
      ON CONFLICT (tenant_id, installation_id) DO UPDATE
        SET worker_id = excluded.worker_id, platform = excluded.platform, updated_at = excluded.updated_at`);
  }),
];
