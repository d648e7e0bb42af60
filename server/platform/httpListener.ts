import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from './durations';

// Longer than the usual 60 s of a load balancer, which otherwise reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const DRAIN_INTERVAL_MS = 100;

export interface HttpListener {
  port: number;
  /** Refuses new connections, and resolves when the requests in flight have been answered. */
  close(): Promise<void>;
}

export async function startHttpListener(
  app: RequestListener,
  host: string,
  port: number,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // server.close() ends only the keep-alive connections that are idle at this moment.
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const drainTimer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(drainTimer);
    },
  };
}
