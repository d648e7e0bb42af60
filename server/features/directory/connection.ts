import { connect, isIP, isIPv4 } from 'node:net';
import type { ConnectionOptions } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { Client } from 'ldapts';
import noop from 'lodash/noop';
import once from 'lodash/once';

/** For the whole exchange, so that sign-in answers within five seconds. */
const TIMEOUT_MS = 4000;

export interface DirectoryConfig {
  url: string;
  searchBase: string;
  mailAttribute: string;
  bindDn: string;
  bindPassword: string;
  /** PEM. Null trusts Node's default certificate authorities. */
  caCertificate: string | null;
}

type TransportConfig = Pick<DirectoryConfig, 'url' | 'caCertificate'>;

function getHost(url: string): string {
  return urlToHttpOptions(new URL(url)).hostname ?? '';
}

function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}

/** Only an ldap:// URL on loopback without a CA goes unencrypted. */
export function selectTransport({ url, caCertificate }: TransportConfig): 'TLS' | 'StartTLS' | 'plaintext' {
  if (new URL(url).protocol === 'ldaps:') return 'TLS';
  return isLoopback(getHost(url)) && caCertificate === null ? 'plaintext' : 'StartTLS';
}

function buildTlsOptions({ url, caCertificate }: TransportConfig): ConnectionOptions {
  const host = getHost(url);
  return {
    host,
    servername: isIP(host) ? undefined : host,
    ca: caCertificate ?? undefined,
    rejectUnauthorized: true,
  };
}

/** Runs `work` on a new connection that is bound as the service account. */
export async function runInDirectory<Result>(
  config: DirectoryConfig,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const transport = selectTransport(config);
  const client = new Client({
    url: config.url,
    connectTimeout: TIMEOUT_MS,
    timeout: TIMEOUT_MS,
    tlsOptions: transport === 'TLS' ? buildTlsOptions(config) : undefined,
    // One socket only: after a lost connection, ldapts would open another without StartTLS.
    createConnection: once(connect),
  });

  async function runExchange(): Promise<Result> {
    if (transport === 'StartTLS') await client.startTLS(buildTlsOptions(config));
    await client.bind(config.bindDn, config.bindPassword);
    return work(client);
  }

  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
  });
  try {
    return await Promise.race([runExchange(), timeout]);
  } finally {
    clearTimeout(timer);
    // Not awaited, because an unresponsive directory would delay the response again.
    client.unbind().catch(noop);
  }
}
