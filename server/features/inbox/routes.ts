import sql, { empty } from 'sql-template-tag';
import { inboxRoutes, NOTIFICATION_CATEGORIES } from '@/domain/api/inbox';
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
    // An approval item exists only while its request is pending, and cannot be dismissed.
    const changes = body.dismissed && item.category === 'approval' ? { read: true, dismissed: false } : body;
    const isRead = changes.read ?? item.read;
    const dismissed = changes.dismissed ?? item.dismissed;
    await context.db.execute(sql`
      UPDATE notifications SET read = ${isRead}, dismissed = ${dismissed}
      WHERE tenant_id = ${context.tenantId} AND id = ${item.id}`);
    return { ...item, read: isRead, dismissed };
  }),

  defineEndpoint(inboxRoutes.markInboxRead, async ({ db, tenantId, viewer }, { body }) => {
    // A locked item is being deleted or updated. Waiting for it could deadlock with a bulk approval.
    await db.execute(sql`
      UPDATE notifications SET read = true
      WHERE tenant_id = ${tenantId} AND id = ANY(ARRAY(
        SELECT id FROM notifications
        WHERE tenant_id = ${tenantId} AND recipient_id = ${viewer.id} AND NOT read AND NOT dismissed
          ${body.category ? sql`AND category = ${body.category}` : empty}
          ${body.targetId ? sql`AND target_id = ${body.targetId}` : empty}
        FOR UPDATE SKIP LOCKED))`);
  }),
];
