import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'ldapts';
import { waitUntil } from '@/dev/wait';

export const SUFFIX = 'dc=example';
export const SERVICE_DN = `cn=service,${SUFFIX}`;
export const SERVICE_PASSWORD = 'a service password for tests';

// The paths of Debian's slapd package.
const SLAPD_PATH = '/usr/sbin/slapd';
const SCHEMA_DIRECTORY = '/etc/ldap/schema';
const MODULE_DIRECTORY = '/usr/lib/ldap';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Writes `<name>.pem` and `<name>.key`: a self-signed certificate that is valid for 127.0.0.1 only. */
function createCertificate(outputDirectory: string, name: string) {
  const options = `req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -subj /CN=${name}
    -addext subjectAltName=IP:127.0.0.1 -keyout ${name}.key -out ${name}.pem`;
  execFileSync('openssl', options.split(/\s+/), { cwd: outputDirectory, stdio: 'pipe' });
  return path.join(outputDirectory, `${name}.pem`);
}

/** Starts an empty OpenLDAP server on loopback, with an ldap:// and an ldaps:// port. */
export async function startSlapd() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'orrery-slapd-'));
  function writeDataFile(name: string, content: string) {
    writeFileSync(path.join(dataDirectory, name), content);
    return path.join(dataDirectory, name);
  }
  const caFile = createCertificate(dataDirectory, 'server');
  const configLines = [
    ...['core', 'cosine', 'inetorgperson'].map((schema) => `include ${SCHEMA_DIRECTORY}/${schema}.schema`),
    `modulepath ${MODULE_DIRECTORY}`,
    'moduleload back_mdb',
    `TLSCertificateFile ${caFile}`,
    `TLSCertificateKeyFile ${dataDirectory}/server.key`,
    // Accepts a DN with an empty password as an anonymous bind, as Active Directory does.
    'allow bind_anon_dn',
    'database mdb',
    'dbnosync',
    `directory ${dataDirectory}`,
    `suffix ${SUFFIX}`,
    `rootdn ${SERVICE_DN}`,
    `rootpw "${SERVICE_PASSWORD}"`,
  ];
  const configFile = writeDataFile('slapd.conf', `${configLines.join('\n')}\n`);
  const url = `ldap://127.0.0.1:${await findFreePort()}`;
  const tlsUrl = `ldaps://127.0.0.1:${await findFreePort()}`;
  const child = spawn(SLAPD_PATH, ['-d', '0', '-f', configFile, '-h', `${url} ${tlsUrl}`], {
    stdio: 'inherit',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  const client = new Client({ url });
  await waitUntil('slapd to listen', () =>
    client.bind(SERVICE_DN, SERVICE_PASSWORD).then(
      () => true,
      () => false,
    ),
  );
  await client.add(SUFFIX, { objectClass: 'domain', dc: 'example' });
  return {
    url,
    tlsUrl,
    caFile,
    unrelatedCaFile: createCertificate(dataDirectory, 'unrelated'),
    passwordFile: writeDataFile('password', `${SERVICE_PASSWORD}\n`),
    /** Bound as the service account, which may write. */
    client,
    child,
    writeDataFile,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
