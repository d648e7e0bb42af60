import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Page, PageQuery } from '@/domain/api/pagination';
import { ratingPeriodField, type Rating, type RatingFields } from '@/domain/api/ratings';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const RATING_COLUMNS = sql`
  rating.id, rating.worker_id, rating.year::text AS period, rating.performance, rating.potential,
  rating.rated_by, rating.version,
  (SELECT full_name FROM workers WHERE tenant_id = rating.tenant_id AND id = rating.rated_by) AS rated_by_name`;

export async function loadRating({ db, tenantId }: TenantContext, id: string): Promise<Rating> {
  const rating = await db.queryOptionalRow<Rating>(sql`
    SELECT ${RATING_COLUMNS} FROM talent_ratings rating
    WHERE rating.tenant_id = ${tenantId} AND rating.id = ${id}`);
  if (!rating) throw new NotFoundError('This rating does not exist, or was deleted.');
  return rating;
}

export async function listWorkerRatings(
  { db, tenantId }: TenantContext,
  workerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Rating>> {
  const after = decodeCursor(cursor, z.tuple([ratingPeriodField]));
  const rows = await db.queryRows<Rating>(sql`
    SELECT ${RATING_COLUMNS} FROM talent_ratings rating
    WHERE rating.tenant_id = ${tenantId} AND rating.worker_id = ${workerId}
      ${after ? sql`AND rating.year < ${after[0]}` : empty}
    ORDER BY rating.year DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.period]);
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
): Promise<Rating> {
  return db.queryRow<Rating>(sql`
    INSERT INTO talent_ratings AS rating (tenant_id, id, worker_id, year, performance, potential, rated_by)
    VALUES (${tenantId}, ${id}, ${workerId}, ${period}, ${performance}, ${potential}, ${actorId})
    RETURNING ${RATING_COLUMNS}`);
}

export function updateRating(
  { db, tenantId, actorId }: TenantContext,
  id: string,
  { period, performance, potential }: RatingFields,
): Promise<Rating> {
  return db.queryRow<Rating>(sql`
    UPDATE talent_ratings rating
    SET year = ${period}, performance = ${performance}, potential = ${potential}, rated_by = ${actorId},
        version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}
    RETURNING ${RATING_COLUMNS}`);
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
