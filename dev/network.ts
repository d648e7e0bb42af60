import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Expo's own variable overrides the choice on a computer with several networks. */
export function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    interfaces.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address, and found none.');
  return address;
}

/** Returns `value` as a port number on which `host` can listen. */
export async function parseFreePort(flagName: string, value: string, host: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`--${flagName} must be a port number from 1 to 65535, got "${value}"`);
  }
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use, possibly by another npm run dev. Stop that process, or choose a port:\n` +
        `  npm run dev -- --${flagName} ${port + 1}`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}
