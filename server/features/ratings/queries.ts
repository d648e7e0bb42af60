import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { idField, storableString } from '@/domain/api/fields';
import type { Page } from '@/domain/api/pagination';
import {
  ratingPeriodField,
  type Rating,
  type RatingFields,
  type RatingListQuery,
} from '@/domain/api/ratings';
import { formatFullName } from '@/domain/rules/names';
import { queryDatedRecords } from '@/server/features/workers/recordPaging';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([storableString, idField, ratingPeriodField]);

const RATING_COLUMNS = sql`
  record.id, record.worker_id, record.year::text AS period, record.performance, record.potential,
  record.rated_by, record.version, ${buildWorkerSummary('worker')} AS worker,
  (SELECT full_name FROM workers WHERE tenant_id = record.tenant_id AND id = record.rated_by) AS rated_by_name`;

export async function loadRating({ db, tenantId }: TenantContext, id: string): Promise<Rating> {
  const rating = await db.queryOptionalRow<Rating>(sql`
    SELECT ${RATING_COLUMNS} FROM talent_ratings record
    JOIN workers worker ON worker.tenant_id = record.tenant_id AND worker.id = record.worker_id
    WHERE record.tenant_id = ${tenantId} AND record.id = ${id}`);
  if (!rating) throw new NotFoundError('This rating does not exist, or was deleted.');
  return rating;
}

export async function listRatings(
  context: TenantContext,
  { q, workerId, period, cursor, limit }: RatingListQuery,
): Promise<Page<Rating>> {
  const selectRecords = sql`
    SELECT * FROM talent_ratings WHERE tenant_id = ${context.tenantId} ${period ? sql`AND year = ${period}` : empty}`;
  const rows = await queryDatedRecords<Rating>(context, {
    columns: RATING_COLUMNS,
    selectRecords,
    selectCandidates: period ? selectRecords : undefined,
    dateColumn: sql`record.year`,
    q,
    workerId,
    limit,
    after: decodeCursor(cursor, cursorSchema),
  });
  return buildPage(rows, limit, (row) => [formatFullName(row.worker), row.workerId, row.period]);
}

export async function hasRatingForPeriod(
  { db, tenantId }: TenantContext,
  workerId: string,
  period: string,
): Promise<boolean> {
  const rowCount = await db.execute(
    sql`SELECT FROM talent_ratings WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND year = ${period}`,
  );
  return rowCount > 0;
}

export function insertRating(
  { db, tenantId, actorId }: TenantContext,
  id: string,
  workerId: string,
  { period, performance, potential }: RatingFields,
): void {
  db.enqueue(sql`
    INSERT INTO talent_ratings (tenant_id, id, worker_id, year, performance, potential, rated_by)
    VALUES (${tenantId}, ${id}, ${workerId}, ${period}, ${performance}, ${potential}, ${actorId})`);
}

export function updateRating(
  { db, tenantId, actorId }: TenantContext,
  id: string,
  { period, performance, potential }: RatingFields,
): void {
  db.enqueue(sql`
    UPDATE talent_ratings
    SET year = ${period}, performance = ${performance}, potential = ${potential}, rated_by = ${actorId},
        version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export function deleteRating({ db, tenantId }: TenantContext, id: string): void {
  db.enqueue(sql`DELETE FROM talent_ratings WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

/** Sets `valid_to_year` of each of the worker's ratings to the year of the next one. */
export function recomputeRatingValidity({ db, tenantId }: TenantContext, workerId: string): void {
  db.enqueue(sql`
    UPDATE talent_ratings rating SET valid_to_year = expected.valid_to_year
    FROM (
      SELECT id, lead(year, 1, 9999) OVER (ORDER BY year) AS valid_to_year
      FROM talent_ratings WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
    ) expected
    WHERE rating.tenant_id = ${tenantId} AND rating.worker_id = ${workerId} AND rating.id = expected.id
      AND rating.valid_to_year <> expected.valid_to_year`);
}
