// graphile-worker keeps a dead runner's jobs locked for four hours and backs off for up to six. These
// statements shorten both through its administrative functions. Like the queue, they use the database's clock.
import type { Pool } from 'pg';
import sql from 'sql-template-tag';

const HEARTBEAT_DEADLINE = sql`now() - interval '45 seconds'`;

export async function recordHeartbeat(pool: Pool, runnerId: string): Promise<void> {
  await pool.query(sql`
    INSERT INTO job_runners (id, heartbeat_at) VALUES (${runnerId}, now())
    ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`);
}

export async function releaseAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(sql`DELETE FROM job_runners WHERE heartbeat_at < ${HEARTBEAT_DEADLINE}`);
  // The condition on locked_at excludes a new runner that has yet to record its first heartbeat.
  await pool.query(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
    WHERE locked_at < ${HEARTBEAT_DEADLINE} AND locked_by NOT IN (SELECT id FROM job_runners)
    HAVING count(*) > 0`);
}

/** Limits a failed job's delay to one minute, or to a fifth of its age when that is longer. */
export async function capRetryDelays(pool: Pool): Promise<void> {
  await pool.query(sql`
    SELECT count(*) FROM graphile_worker.reschedule_jobs(
      ARRAY(
        SELECT id FROM graphile_worker.jobs,
          -- The queue sets run_at to the time of the failure plus its backoff.
          LATERAL (SELECT run_at - exp(least(attempts, 10)) * interval '1 second' AS failed_at) failure
        WHERE attempts > 0 AND attempts < max_attempts AND run_at > now()
          AND failed_at + greatest(interval '1 minute', (failed_at - created_at) / 5) <= now()
      ),
      run_at := now()
    )`);
}

export async function countJobsByState(pool: Pool): Promise<Record<string, number>> {
  const { rows } = await pool.query<Record<string, number>>(sql`
    SELECT count(*) FILTER (WHERE locked_at IS NOT NULL) AS running,
           count(*) FILTER (WHERE locked_at IS NULL AND attempts = 0) AS waiting,
           count(*) FILTER (WHERE locked_at IS NULL AND attempts > 0 AND attempts < max_attempts) AS retrying,
           count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
    FROM graphile_worker.jobs`);
  return { ...rows[0] };
}
