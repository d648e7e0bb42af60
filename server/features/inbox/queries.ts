import sql, { empty, join } from 'sql-template-tag';
import type { InboxItem, InboxSummary, NotificationCategory } from '@/domain/api/inbox';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { ViewerContext } from '@/server/platform/context';
import { ForbiddenError, NotFoundError } from '@/server/platform/errors';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

const ITEM_COLUMNS = sql`id, recipient_id, kind, category, title, body, target_type, target_id, read, dismissed, created_at`;

export async function listInboxItems(
  { db, tenantId, viewer }: ViewerContext,
  categories: readonly NotificationCategory[],
  { unreadOnly, cursor, limit }: PageQuery & { unreadOnly?: boolean },
): Promise<Page<InboxItem>> {
  const after = decodeCursor(cursor, createdAtCursorSchema);
  const newestFirst = sql`ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`;
  // Each category is one ordered index range, and PostgreSQL merges them.
  const ranges = categories.map(
    (category) => sql`(
      SELECT ${ITEM_COLUMNS} FROM notifications
      WHERE tenant_id = ${tenantId} AND recipient_id = ${viewer.id} AND category = ${category} AND NOT dismissed
        ${unreadOnly ? sql`AND NOT read` : empty}
        ${after ? sql`AND (created_at, id) < (${join(after)})` : empty}
      ${newestFirst})`,
  );
  const items = await db.queryRows<InboxItem>(
    sql`SELECT * FROM (${join(ranges, ' UNION ALL ')}) item ${newestFirst}`,
  );
  return buildPage(items, limit, ({ createdAt, id }) => [createdAt, id]);
}

export function countUnreadItems({
  db,
  tenantId,
  viewer,
}: ViewerContext): Promise<InboxSummary['unreadCounts']> {
  return db.queryRow(sql`
    SELECT count(*) FILTER (WHERE category = 'notification') AS notification,
           count(*) FILTER (WHERE category = 'alert') AS alert,
           count(*) FILTER (WHERE category = 'approval') AS approval
    FROM notifications WHERE tenant_id = ${tenantId} AND recipient_id = ${viewer.id} AND NOT read AND NOT dismissed`);
}

export async function lockOwnInboxItem(
  { db, tenantId, viewer }: ViewerContext,
  id: string,
): Promise<InboxItem> {
  const item = await db.queryOptionalRow<InboxItem>(
    sql`SELECT ${ITEM_COLUMNS} FROM notifications WHERE tenant_id = ${tenantId} AND id = ${id} FOR UPDATE`,
  );
  if (!item) throw new NotFoundError('This item is no longer in your inbox.');
  if (item.recipientId !== viewer.id) throw new ForbiddenError();
  return item;
}
