// The entry point of `npm run dev`.
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { getDevDatabaseUrl, prepareDevDatabase } from './database';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { startMailCatcher, type ReceivedMail } from './mailCatcher';
import { getLanAddress, LOOPBACK_ADDRESS, parseFreePort } from './network';
import { waitUntil } from './wait';

const STARTUP_TIMEOUT_MS = 180_000;

const FLAGS = {
  lan: { type: 'boolean', default: false },
  reset: { type: 'boolean', default: false },
  'api-port': { type: 'string', default: '3000' },
  'app-port': { type: 'string', default: '8081' },
} as const;

interface Addresses {
  listenHost: string;
  /** App and API share this host name, because the refresh cookie is SameSite=Strict. */
  publicHost: string;
  apiPort: number;
  appPort: number;
}

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`.replace(/^/gm, '[mail] '));
}

function buildApiEnvironment(addresses: Addresses, smtpUrl: string): Record<string, string> {
  const appOrigin = `http://${addresses.publicHost}:${addresses.appPort}`;
  return {
    DATABASE_URL: getDevDatabaseUrl(),
    HOST: addresses.listenHost,
    PORT: String(addresses.apiPort),
    PUBLIC_URL: appOrigin,
    ALLOWED_ORIGINS: appOrigin,
    TOKEN_SECRET: 'a token secret that is used only in development',
    ENCRYPTION_KEYS: 'an encryption key that is used only in development',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Orrery <people@orrery.example>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
}

/** Resolves to the exit code once both processes have ended. Ctrl-C or the end of either stops both. */
function runApiAndMetro(addresses: Addresses, apiEnvironment: Record<string, string>): Promise<number> {
  const { listenHost, publicHost, apiPort, appPort } = addresses;
  const hostFlag = listenHost === LOOPBACK_ADDRESS ? '--localhost' : '--lan';
  const metroEnvironment = {
    EXPO_PUBLIC_API_URL: `http://${publicHost}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    // Turns off Expo's Bonjour announcement on the local network.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false server/main.ts', env: apiEnvironment },
      {
        name: 'app',
        command: `npm run -s expo -- start dev ${hostFlag} --port ${appPort}`,
        env: metroEnvironment,
      },
    ],
    { prefix: 'name', killOthersOn: ['success', 'failure'] },
  );
  return result.then(
    () => 0,
    () => 1,
  );
}

async function printInstructionsWhenReady({
  listenHost,
  publicHost,
  apiPort,
  appPort,
}: Addresses): Promise<void> {
  for (const url of [
    `http://${LOOPBACK_ADDRESS}:${apiPort}/api/health`,
    `http://${LOOPBACK_ADDRESS}:${appPort}/status`,
  ]) {
    await waitUntil(
      url,
      () =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      STARTUP_TIMEOUT_MS,
    );
  }
  console.log(
    `\nOrrery is running at http://${publicHost}:${appPort} (the first page load compiles the app)`,
  );
  if (listenHost !== LOOPBACK_ADDRESS) console.log(`In Expo Go, open exp://${publicHost}:${appPort}`);
  console.log(`API: http://${publicHost}:${apiPort}/api`);
  console.table(DEMO_LOGINS);
  console.log(`Password for every login: ${DEMO_PASSWORD}`);
  console.log('Mail is printed here. Ctrl-C stops everything.\n');
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: FLAGS });
  const listenHost = flags.lan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  const addresses: Addresses = {
    listenHost,
    publicHost: flags.lan ? getLanAddress() : 'localhost',
    apiPort: await parseFreePort('api-port', flags['api-port'], listenHost),
    appPort: await parseFreePort('app-port', flags['app-port'], listenHost),
  };
  const mailCatcher = await startMailCatcher(printMail);
  const apiEnvironment = buildApiEnvironment(addresses, mailCatcher.smtpUrl);

  const services = createServices(parseSettings(apiEnvironment));
  await prepareDevDatabase(services, { reset: flags.reset });
  await services.pool.end();

  printInstructionsWhenReady(addresses).catch((error: Error) => console.error(error.message));
  process.exit(await runApiAndMetro(addresses, apiEnvironment));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
