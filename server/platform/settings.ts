import path from 'node:path';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

// The same relative path holds from platform/ and from the bundle in dist/.
export const DEFAULT_WEB_BUILD_DIRECTORY = path.join(__dirname, '..', '..', 'dist', 'web');

const originSchema = z
  .url({ protocol: /^https?$/, hostname: /^[^*]+$/, error: 'must be an http(s) origin without a wildcard' })
  .transform((url) => new URL(url).origin);

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);

const listSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be the http(s) URL at which users open the app' })
    .transform((url) => url.replace(/\/+$/, '')),
  ALLOWED_ORIGINS: listSchema.pipe(z.array(originSchema)),
  WEB_BUILD_DIRECTORY: z.string().min(1, 'must be a directory path').default(DEFAULT_WEB_BUILD_DIRECTORY),
  TOKEN_SECRET: z.string('must have 32 characters or more').min(32),
  // The first key encrypts and all keys decrypt. Separate from TOKEN_SECRET, so that rotating that loses nothing.
  ENCRYPTION_KEYS: z
    .string()
    .default('')
    .transform((list) =>
      list
        .split(',')
        .map((key) => key.trim())
        .filter(Boolean),
    )
    .refine(
      (keys) => keys.every((key) => key.length >= 32),
      'must be comma-separated keys of 32 characters or more',
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be the sender address of outgoing mail').includes('@'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.output<typeof environmentSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  // An empty variable counts as unset, since it would otherwise be read as port 0.
  const result = environmentSchema.safeParse(pickBy(environment));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
}
