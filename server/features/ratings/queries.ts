import sql, { empty, type Sql } from 'sql-template-tag';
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
import { selectPageByWorker } from '@/server/features/workers/recordPaging';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([storableString, idField, ratingPeriodField]);

function selectRatings({ tenantId }: TenantContext): Sql {
  return sql`
    SELECT rating.id, rating.worker_id, rating.year::text AS period, rating.performance, rating.potential,
           rating.rated_by, rating.version, ${buildWorkerSummary('worker')} AS worker,
           (SELECT full_name FROM workers WHERE tenant_id = rating.tenant_id AND id = rating.rated_by)
             AS rated_by_name
    FROM talent_ratings rating
    JOIN workers worker ON worker.tenant_id = rating.tenant_id AND worker.id = rating.worker_id
    WHERE rating.tenant_id = ${tenantId}`;
}

export async function loadRating(context: TenantContext, id: string): Promise<Rating> {
  const rating = await context.db.queryOptionalRow<Rating>(
    sql`${selectRatings(context)} AND rating.id = ${id}`,
  );
  if (!rating) throw new NotFoundError('This rating does not exist, or was deleted.');
  return rating;
}

export async function listRatings(
  context: TenantContext,
  { q, workerId, period, cursor, limit }: RatingListQuery,
): Promise<Page<Rating>> {
  const page = {
    dateColumn: sql`rating.year`,
    q,
    workerId,
    limit,
    after: decodeCursor(cursor, cursorSchema),
  };
  const filter = period ? sql`AND rating.year = ${period}` : empty;
  const rows = await context.db.queryRows<Rating>(
    selectPageByWorker(context.tenantId, sql`${selectRatings(context)} ${filter}`, page),
  );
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

export async function insertRating(
  { db, tenantId, actorId }: TenantContext,
  id: string,
  workerId: string,
  { period, performance, potential }: RatingFields,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO talent_ratings (tenant_id, id, worker_id, year, performance, potential, rated_by)
    VALUES (${tenantId}, ${id}, ${workerId}, ${period}, ${performance}, ${potential}, ${actorId})`);
}

export async function updateRating(
  { db, tenantId, actorId }: TenantContext,
  id: string,
  { period, performance, potential }: RatingFields,
): Promise<void> {
  await db.execute(sql`
    UPDATE talent_ratings
    SET year = ${period}, performance = ${performance}, potential = ${potential}, rated_by = ${actorId},
        version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export async function deleteRating({ db, tenantId }: TenantContext, id: string): Promise<void> {
  await db.execute(sql`DELETE FROM talent_ratings WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

/** Sets `valid_to_year` of each of the worker's ratings to the year of the next one. */
export async function recomputeRatingValidity(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE talent_ratings rating SET valid_to_year = expected.valid_to_year
    FROM (
      SELECT id, lead(year, 1, 9999) OVER (ORDER BY year) AS valid_to_year
      FROM talent_ratings WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
    ) expected
    WHERE rating.tenant_id = ${tenantId} AND rating.worker_id = ${workerId} AND rating.id = expected.id
      AND rating.valid_to_year <> expected.valid_to_year`);
}
