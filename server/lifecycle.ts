import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { startJobRunner } from './platform/jobs';
import type { Services } from './platform/services';
import { jobs } from './registry';

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in flight, then closes the connection pool. */
  stop(): Promise<void>;
}

export async function startServer(services: Services): Promise<RunningServer> {
  const jobRunner = await startJobRunner(services, jobs);
  const httpServer = createServer(createApp(services)).listen(services.settings.PORT, services.settings.HOST);
  await once(httpServer, 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), jobRunner.stop()]);
      await services.pool.end();
    },
  };
}
