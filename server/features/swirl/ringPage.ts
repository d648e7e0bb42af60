import sql, { type Sql } from 'sql-template-tag';
import type { SwirlQuery, SwirlView } from '@/domain/api/swirl';
import { RING_PAGE_SIZE } from '@/domain/rules/swirl';

export type RingQuery = Omit<SwirlQuery, 'date'>;
export type Ring = Omit<SwirlView, 'center' | 'managers'>;

/**
 * Selects `total`, `page` and `items` from a CTE named `member`, which holds the whole ring with at least
 * `id`, `full_name` and one shared `manager_id`. `selectItem` turns a row of it into a `RingWorker`.
 */
export function selectRingPage({ page, reportId }: RingQuery, selectItem: Sql): Sql {
  const requestedIndex = sql`least(${(page - 1) * RING_PAGE_SIZE}, greatest(count(*) - 1, 0))`;
  const memberIndex = reportId
    ? sql`coalesce((
        SELECT (SELECT count(*) FROM member WHERE (full_name, id) < (report.full_name, report.id))
        FROM member report WHERE report.id = ${reportId}
      ), ${requestedIndex})`
    : requestedIndex;
  // Without manager_id in ORDER BY, the planner does not use the index order for `manager_id IS NULL`.
  return sql`
    SELECT total, page_index + 1 AS page, (
      SELECT coalesce(json_agg(item ORDER BY member.full_name, member.id), '[]')
      FROM (
        SELECT * FROM member ORDER BY manager_id, full_name, id
        LIMIT ${RING_PAGE_SIZE} OFFSET page_index * ${RING_PAGE_SIZE}
      ) member, LATERAL (${selectItem} LIMIT 1) item
    ) AS items
    FROM (SELECT count(*) AS total, ${memberIndex} / ${RING_PAGE_SIZE} AS page_index FROM member) ring`;
}
