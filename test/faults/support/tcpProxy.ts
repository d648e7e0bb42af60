import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** Forwards a loopback port to the host of `targetUrl` until the current test ends. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'refuse' | 'dropReplies' = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroySoon();
    });
    source.pipe(destination);
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return void client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || POSTGRES_PORT),
      noDelay: true,
    });
    if (mode === 'dropReplies') upstream.on('data', () => client.destroy());
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function dropConnections() {
    mode = 'refuse';
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Closes the open connections and refuses new ones. */
    dropConnections,
    /** New connections deliver their request, and are closed when the reply starts. */
    dropReplies: () => (mode = 'dropReplies'),
    resumeForwarding: () => (mode = 'forward'),
  };
}
