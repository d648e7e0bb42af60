import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import noop from 'lodash/noop';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from './database';
import { SECOND_MS } from './durations';
import { capRetryDelays, recordHeartbeat, releaseAbandonedJobs } from './jobMaintenance';
import type { Services } from './services';

const JOB_CONCURRENCY = 4;
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;
const RESTART_DELAY_MS = SECOND_MS;

// The queue has its own pool, so that busy requests cannot delay a heartbeat. The timeout detects a
// connection that died without a reset.
const QUEUE_POOL_CONFIG = { max: 4, query_timeout: 15 * SECOND_MS };

export interface Job {
  name: string;
  /** A crontab expression. Each occurrence runs on one server only. */
  schedule?: string;
  /** Runs again when it throws or its server dies, so it must be idempotent. */
  run(services: Services, payload: unknown, attemptNumber: number): Promise<void>;
}

interface JobServices extends Services {
  queuePool: Pool;
}

interface JobRunner {
  /** Resolves when the jobs in flight have finished. */
  stop(): Promise<void>;
}

export function createJobLogger(log: Logger): JobLogger {
  return new JobLogger(() => (level, message, details) => {
    // createTask has already logged a job's own failure.
    if ((level === 'error' || level === 'warning') && !details?.failure) log.warn(message);
  });
}

function createTask(services: Services, job: Job): Task {
  return async (payload, { job: { id, attempts } }) => {
    try {
      await job.run(services, payload, attempts);
    } catch (error) {
      services.log.warn({ job: job.name, jobId: id, attemptNumber: attempts, error }, 'job failed');
      // The queue stores the message, and the original one can quote personal data.
      throw new Error(`See jobId ${id} in the server log`);
    }
  };
}

function buildRunnerOptions(services: JobServices, jobs: Job[]): RunnerOptions {
  return {
    pgPool: services.queuePool,
    logger: createJobLogger(services.log),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only with batching does stop() wait until the outcome of each job is stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

async function maintainQueue({ queuePool, log }: JobServices, runnerId: string): Promise<void> {
  try {
    await recordHeartbeat(queuePool, runnerId);
    await releaseAbandonedJobs(queuePool);
    await capRetryDelays(queuePool);
  } catch (error) {
    log.warn({ error }, 'job queue maintenance failed');
  }
}

/**
 * Runs jobs until `stopSignal` or a database error. After an error the runner may hold locks that it does
 * not know of, so it is replaced: its heartbeat ends, and its jobs are released like those of a dead server.
 */
async function runJobs(services: JobServices, jobs: Job[], stopSignal: AbortSignal): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let maintenanceTimer: NodeJS.Timeout | undefined;
  events.once('pool:create', ({ workerPool }) => {
    maintenanceTimer = setInterval(() => maintainQueue(services, workerPool.id), MAINTENANCE_INTERVAL_MS);
  });
  const interruption = new Promise((resolve) => {
    events.once('worker:getJob:error', resolve);
    stopSignal.onabort = resolve;
  });
  try {
    const runner = await run({ ...buildRunnerOptions(services, jobs), events });
    await Promise.race([interruption, runner.promise]);
    // stop() rejects when the runner has already stopped itself because it could not store an outcome.
    await runner.stop().catch(noop);
    await runner.promise;
  } finally {
    clearInterval(maintenanceTimer);
  }
}

async function superviseJobs(services: JobServices, jobs: Job[], stopSignal: AbortSignal): Promise<void> {
  while (!stopSignal.aborted) {
    await runJobs(services, jobs, stopSignal).catch((error: unknown) =>
      services.log.warn({ error }, 'job runner failed'),
    );
    await sleep(RESTART_DELAY_MS, undefined, { signal: stopSignal }).catch(noop);
  }
}

export function startJobRunner(services: Services, jobs: Job[]): JobRunner {
  const stopController = new AbortController();
  const queuePool = createPool(services.settings.DATABASE_URL, services.log, QUEUE_POOL_CONFIG);
  const supervision = superviseJobs({ ...services, queuePool }, jobs, stopController.signal);
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await queuePool.end();
    },
  };
}
