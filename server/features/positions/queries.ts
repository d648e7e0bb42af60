import sql, { empty, type Sql } from 'sql-template-tag';
import type { Page } from '@/domain/api/pagination';
import type { Position, PositionListQuery } from '@/domain/api/positions';
import { selectOrgUnitSubtree } from '@/server/features/orgUnits/queries';
import { matchesNameWord, matchesSearchText } from '@/server/features/workers/search';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor, nameCursorSchema } from '@/server/platform/pagination';

export type PositionValues = Pick<Position, 'orgUnitId' | 'title' | 'jobLevel' | 'state' | 'workerId'>;

/** `clauses` is a condition on `position`, optionally with an order and a limit, which apply before the lookups. */
function selectPositions(tenantId: string, clauses: Sql): Sql {
  return sql`
    SELECT position.id, position.tenant_id, position.org_unit_id, position.title, position.job_level,
           position.state, position.worker_id, position.version,
           worker.full_name AS worker_name, worker.exit_date AS worker_exit_date,
           (SELECT name FROM org_units WHERE tenant_id = ${tenantId} AND id = position.org_unit_id) AS org_unit_name
    FROM (SELECT * FROM positions position WHERE tenant_id = ${tenantId} AND ${clauses}) position
    LEFT JOIN workers worker ON worker.tenant_id = ${tenantId} AND worker.id = position.worker_id
    ORDER BY position.title, position.id`;
}

export async function loadPosition({ db, tenantId }: TenantContext, id: string): Promise<Position> {
  const position = await db.queryOptionalRow<Position>(selectPositions(tenantId, sql`id = ${id}`));
  if (!position) throw new NotFoundError('This position does not exist, or was deleted.');
  return position;
}

function matchesTitleOrWorker(tenantId: string, query: string): Sql {
  return sql`(${matchesSearchText('position', query)} OR position.worker_id IN (
    SELECT worker_id FROM worker_name_words name_word
    WHERE tenant_id = ${tenantId} AND ${matchesNameWord('name_word', query)}))`;
}

export async function listPositions(
  { db, tenantId }: TenantContext,
  { q, state, orgUnitId, workerId, cursor, limit }: PositionListQuery,
): Promise<Page<Position>> {
  const after = decodeCursor(cursor, nameCursorSchema);
  const orgUnits = orgUnitId && selectOrgUnitSubtree(tenantId, orgUnitId);
  const clauses = sql`
      ${q ? matchesTitleOrWorker(tenantId, q) : sql`true`}
      ${state ? sql`AND position.state = ${state}` : empty}
      ${orgUnits ? sql`AND position.org_unit_id IN (SELECT id FROM (${orgUnits}) unit)` : empty}
      ${workerId ? sql`AND position.worker_id = ${workerId}` : empty}
      ${after ? sql`AND (position.title, position.id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY position.title, position.id LIMIT ${limit + 1}`;
  const rows = await db.queryRows<Position>(selectPositions(tenantId, clauses));
  return buildPage(rows, limit, (row) => [row.title, row.id]);
}

export function insertPosition(
  { db, tenantId }: TenantContext,
  id: string,
  { orgUnitId, title, jobLevel, state, workerId }: PositionValues,
): void {
  db.enqueue(sql`
    INSERT INTO positions (tenant_id, id, org_unit_id, title, job_level, state, worker_id)
    VALUES (${tenantId}, ${id}, ${orgUnitId}, ${title}, ${jobLevel}, ${state}, ${workerId})`);
}

export function updatePosition(
  { db, tenantId }: TenantContext,
  id: string,
  { orgUnitId, title, jobLevel, state, workerId }: PositionValues,
): void {
  db.enqueue(sql`
    UPDATE positions
    SET org_unit_id = ${orgUnitId}, title = ${title}, job_level = ${jobLevel}, state = ${state},
        worker_id = ${workerId}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export function deletePosition({ db, tenantId }: TenantContext, id: string): void {
  db.enqueue(sql`DELETE FROM positions WHERE tenant_id = ${tenantId} AND id = ${id}`);
}
