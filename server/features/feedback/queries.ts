import sql, { empty, type Sql } from 'sql-template-tag';
import type { Feedback, FeedbackFields } from '@/domain/api/feedback';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { canEditFeedback, type FeedbackVisibility } from '@/domain/rules/feedback';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { ViewerContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

export const FEEDBACK_NOT_FOUND_MESSAGE = 'This feedback does not exist, or was deleted.';

/** `clauses` is a condition on `feedback`, optionally followed by ordering, a limit or a lock. */
async function queryFeedback(
  { db, tenantId, viewer, now }: ViewerContext,
  clauses: Sql,
): Promise<Feedback[]> {
  const rows = await db.queryRows<Omit<Feedback, 'canEdit'>>(sql`
    SELECT feedback.id, feedback.worker_id, feedback.author_id, feedback.body, feedback.visibility,
           feedback.created_at, feedback.updated_at, feedback.version,
           ${buildWorkerSummary('worker')} AS worker, ${buildWorkerSummary('author')} AS author
    FROM feedback
    JOIN workers worker ON worker.tenant_id = feedback.tenant_id AND worker.id = feedback.worker_id
    JOIN workers author ON author.tenant_id = feedback.tenant_id AND author.id = feedback.author_id
    WHERE feedback.tenant_id = ${tenantId} AND ${clauses}`);
  return rows.map((row) => ({ ...row, canEdit: canEditFeedback(row, viewer.id, now) }));
}

export async function loadFeedbackForUpdate(context: ViewerContext, id: string): Promise<Feedback> {
  const [feedback] = await queryFeedback(context, sql`feedback.id = ${id} FOR UPDATE OF feedback`);
  if (!feedback) throw new NotFoundError(FEEDBACK_NOT_FOUND_MESSAGE);
  return feedback;
}

async function listFeedback(
  context: ViewerContext,
  condition: Sql,
  { cursor, limit }: PageQuery,
): Promise<Page<Feedback>> {
  const after = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await queryFeedback(
    context,
    sql`${condition} ${after ? sql`AND (feedback.created_at, feedback.id) < (${after[0]}, ${after[1]})` : empty}
        ORDER BY feedback.created_at DESC, feedback.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Lists the viewer's own feedback on the worker, and other authors' that has one of `visibilities`. */
export function listWorkerFeedback(
  context: ViewerContext,
  workerId: string,
  visibilities: FeedbackVisibility[],
  query: PageQuery,
): Promise<Page<Feedback>> {
  const condition = sql`
    feedback.worker_id = ${workerId}
    AND (feedback.author_id = ${context.viewer.id} OR feedback.visibility = ANY(${visibilities}::text[]))`;
  return listFeedback(context, condition, query);
}

export function listAuthoredFeedback(context: ViewerContext, query: PageQuery): Promise<Page<Feedback>> {
  return listFeedback(context, sql`feedback.author_id = ${context.viewer.id}`, query);
}

export function insertFeedback(
  { db, tenantId, viewer, now }: ViewerContext,
  id: string,
  workerId: string,
  { body, visibility }: FeedbackFields,
): void {
  db.enqueue(sql`
    INSERT INTO feedback (tenant_id, id, worker_id, author_id, body, visibility, created_at, updated_at)
    VALUES (${tenantId}, ${id}, ${workerId}, ${viewer.id}, ${body}, ${visibility}, ${now}, ${now})`);
}

export function updateFeedback(
  { db, tenantId, now }: ViewerContext,
  id: string,
  { body, visibility }: FeedbackFields,
): void {
  db.enqueue(sql`
    UPDATE feedback SET body = ${body}, visibility = ${visibility}, updated_at = ${now}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export function deleteFeedback({ db, tenantId }: ViewerContext, id: string): void {
  db.enqueue(sql`DELETE FROM feedback WHERE tenant_id = ${tenantId} AND id = ${id}`);
}
