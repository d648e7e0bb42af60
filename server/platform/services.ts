import { createTransport, type Transporter } from 'nodemailer';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createPool } from './database';
import { createLog } from './log';
import { DEFAULT_PLANNER_SETTINGS } from './planner';
import type { Settings } from './settings';

const SMTP_TIMEOUT_MS = 15_000;

export type Clock = () => Date;

/** The process-wide resources that requests, jobs and commands share. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  pool: Pool;
  mailTransport: Transporter;
  requestLimiter: RateLimiterMemory;
}

export function createServices(settings: Settings, clock: Clock = () => new Date()): Services {
  const log = createLog(settings);
  return {
    settings,
    clock,
    log,
    pool: createPool(settings.DATABASE_URL, log, { sessionSettings: DEFAULT_PLANNER_SETTINGS }),
    mailTransport: createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }),
    requestLimiter: new RateLimiterMemory({ points: settings.RATE_LIMIT_PER_MINUTE, duration: 60 }),
  };
}
