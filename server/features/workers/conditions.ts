// SQL conditions on a row of `workers`, shared by every feature. `alias` is a literal table alias.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Viewer } from '@/server/platform/context';

/** Not exited. A future hire is active. */
export function isActive(alias: string, today: string): Sql {
  return sql`(${raw(alias)}.exit_date IS NULL OR ${raw(alias)}.exit_date > ${today})`;
}

/** Active, and not the first admin before their placement, who appears in no search or figure. */
export function isActiveInOrgUnit(alias: string, today: string): Sql {
  return sql`(${raw(alias)}.org_unit_id IS NOT NULL AND ${isActive(alias, today)})`;
}

/** Reports, directly or transitively, to the worker with this path. '~' sorts after every path character. */
export function isBelowPath(alias: string, path: string | Sql): Sql {
  return sql`(${raw(alias)}.path > ${path} AND ${raw(alias)}.path < ${path} || '~')`;
}

/** The viewer may read this worker's pay, ratings and time off: the SQL form of `canReadPayAndRatings`. */
export function isOverseenBy(alias: string, viewer: Viewer): Sql {
  if (viewer.role === 'admin') return sql`true`;
  return viewer.role === 'manager' ? isBelowPath(alias, viewer.path) : sql`false`;
}
