import { Logger as JobLogger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Services } from './services';

const JOB_CONCURRENCY = 4;

export interface Job {
  name: string;
  /** A crontab expression. Each occurrence runs on one server only. */
  schedule?: string;
  /** Runs again with exponential backoff when it throws, so it must be idempotent. */
  run(services: Services, payload: unknown, attemptNumber: number): Promise<void>;
}

export function createJobLogger(log: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}

export function startJobRunner(services: Services, jobs: Job[]): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => job.run(services, payload, helpers.job.attempts);
  }
  return run({
    pgPool: services.pool,
    logger: createJobLogger(services.log),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only with batching does stop() wait until the outcome of each job is stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
