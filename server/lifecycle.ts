import { createApp } from './app';
import { startHttpListener, type HttpListener } from './platform/httpListener';
import { startJobRunner } from './platform/jobs';
import { createMetrics } from './platform/metrics';
import { assertDatabaseReady } from './platform/migrate';
import type { RequestObserver } from './platform/requestLog';
import type { Services } from './platform/services';
import { jobs } from './registry';

interface RunningServer {
  port: number;
  metricsPort?: number;
  /** Finishes the requests and jobs in flight, then closes the connection pool. */
  stop(): Promise<void>;
}

type MetricsListener = HttpListener & { observeRequest: RequestObserver };

async function startMetricsListener({ settings, pool }: Services): Promise<MetricsListener | undefined> {
  if (settings.METRICS_PORT === undefined) return undefined;
  const { app, observeRequest } = createMetrics(pool);
  return { ...(await startHttpListener(app, settings.METRICS_HOST, settings.METRICS_PORT)), observeRequest };
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { settings, pool } = services;
  await assertDatabaseReady(pool);
  const metrics = await startMetricsListener(services);
  const api = await startHttpListener(
    createApp(services, metrics?.observeRequest),
    settings.HOST,
    settings.PORT,
  );
  const jobRunner = startJobRunner(services, jobs);
  return {
    port: api.port,
    metricsPort: metrics?.port,
    async stop() {
      await Promise.all([api.close(), metrics?.close(), jobRunner.stop()]);
      await pool.end();
    },
  };
}
