import sql, { type Sql } from 'sql-template-tag';
import type { SwirlQuery, SwirlView } from '@/domain/api/swirl';
import { RING_PAGE_SIZE } from '@/domain/rules/swirl';

export type RingQuery = Omit<SwirlQuery, 'date'>;
export type Ring = Omit<SwirlView, 'center' | 'managers'>;

/**
 * Selects a `Ring` from two CTEs. `ring` holds its `total` and `team_size`, and `member` all its workers, with
 * at least `id`, `full_name` and one shared `manager_id`. `selectItem` turns a member into a `RingWorker`.
 */
export function selectRingPage({ page, reportId }: RingQuery, selectItem: Sql): Sql {
  const requestedIndex = sql`least(${(page - 1) * RING_PAGE_SIZE}, greatest(total - 1, 0))`;
  const memberIndex = reportId
    ? sql`coalesce((
        SELECT (SELECT count(*) FROM member WHERE (full_name, id) < (report.full_name, report.id))
        FROM member report WHERE report.id = ${reportId}
      ), ${requestedIndex})`
    : requestedIndex;
  // Without manager_id in ORDER BY, the planner does not use the index order for `manager_id IS NULL`.
  return sql`
    SELECT total, team_size, page_index + 1 AS page, (
      SELECT coalesce(json_agg(item ORDER BY member.full_name, member.id), '[]')
      FROM (
        SELECT * FROM member ORDER BY manager_id, full_name, id
        LIMIT ${RING_PAGE_SIZE} OFFSET page_index * ${RING_PAGE_SIZE}
      ) member, LATERAL (${selectItem} LIMIT 1) item
    ) AS items
    FROM (SELECT *, ${memberIndex} / ${RING_PAGE_SIZE} AS page_index FROM ring OFFSET 0) paged_ring`;
}
