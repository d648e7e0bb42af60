import express, { type Express } from 'express';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from './durations';
import { countJobsByState } from './jobMaintenance';
import type { RequestObserver } from './requestLog';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15];

interface Metrics {
  /** Serves `/metrics`. It has no authentication, so it gets a listener of its own. */
  app: Express;
  observeRequest: RequestObserver;
}

function registerDatabaseGauges(registry: Registry, pool: Pool): void {
  new Gauge({
    name: 'orrery_database_connections',
    help: 'Pool connections that are busy or idle, and callers that are waiting for one',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
  new Gauge({
    name: 'orrery_jobs',
    help: 'Jobs in the shared queue. Absent while the database is unreachable',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const jobCounts = await countJobsByState(pool).catch(() => ({}));
      this.reset();
      for (const [state, jobCount] of Object.entries<number>(jobCounts)) this.set({ state }, jobCount);
    },
  });
}

export function createMetrics(pool: Pool): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerDatabaseGauges(registry, pool);
  const requestDuration = new Histogram({
    name: 'orrery_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.set('Content-Type', registry.contentType).end(await registry.metrics());
  });
  return {
    app,
    observeRequest: ({ method, route, status, durationMs }) =>
      requestDuration.observe({ method, route, status }, durationMs / SECOND_MS),
  };
}
