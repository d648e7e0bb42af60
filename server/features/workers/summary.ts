import sql, { raw, type Sql } from 'sql-template-tag';

/** A `WorkerSummary` as one JSON value. `alias` is a literal alias of `workers`. */
export function buildWorkerSummary(alias: string): Sql {
  const worker = raw(alias);
  return sql`json_build_object('id', ${worker}.id, 'firstName', ${worker}.first_name,
                               'lastName', ${worker}.last_name, 'jobTitle', ${worker}.job_title)`;
}
