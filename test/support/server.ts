import { startServer } from '@/server/lifecycle';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { createApiClient } from './apiClient';
import { startMailbox } from './mailbox';

export function buildEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    TOKEN_SECRET: 'a token secret that is used only in tests',
    ENCRYPTION_KEYS: 'an encryption key that is used only in tests',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'people@orrery.example',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
  };
}

/** A running clock that can be set to any instant. */
function createClock() {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(instant: string | Date) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      offsetMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}

/** Starts the real server in this process, with its job runner and an SMTP mailbox. */
export async function startTestServer(databaseUrl: string, environmentOverrides = {}) {
  const mailbox = await startMailbox();
  const clock = createClock();
  const environment = { ...buildEnvironment(databaseUrl, mailbox.smtpUrl), ...environmentOverrides };
  const services = createServices(parseSettings(environment), clock.getTime);
  const { port, stop } = await startServer(services);
  const origin = `http://127.0.0.1:${port}`;
  return {
    origin,
    apiUrl: `${origin}/api`,
    anonymous: createApiClient(`${origin}/api`),
    environment,
    services,
    clock,
    mailbox,
    async stop() {
      await stop();
      await mailbox.stop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
