// SQL conditions on a row of `workers`. `alias` is a literal table alias.
import sql, { raw, type Sql } from 'sql-template-tag';
import { isActive } from '@/server/features/workers/conditions';

function hasAccountWhere(alias: string, condition: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM accounts
    WHERE accounts.tenant_id = ${raw(alias)}.tenant_id AND accounts.worker_id = ${raw(alias)}.id AND (${condition}))`;
}

function usesDirectory(alias: string): Sql {
  return sql`EXISTS (SELECT FROM directories WHERE directories.tenant_id = ${raw(alias)}.tenant_id)`;
}

/** Active and `userEnabled`: is given a session once their credentials are verified. */
export function isAuthorizedUser(alias: string, today: string): Sql {
  return sql`(${raw(alias)}.user_enabled AND ${isActive(alias, today)})`;
}

/** In a tenant with a directory, only admins with emergency access have a local password. */
export function canUseLocalPassword(alias: string): Sql {
  return sql`(NOT ${usesDirectory(alias)}
    OR (${raw(alias)}.role = 'admin' AND ${hasAccountWhere(alias, sql`has_emergency_access`)}))`;
}

/** An authorized user with a working password, or with a directory account that they have signed in with. */
export function canSignIn(alias: string, today: string): Sql {
  const hasCredentials = sql`
    (password_hash IS NOT NULL AND ${canUseLocalPassword(alias)})
    OR (directory_entry_id IS NOT NULL AND ${usesDirectory(alias)})`;
  return sql`(${isAuthorizedUser(alias, today)} AND ${hasAccountWhere(alias, hasCredentials)})`;
}

/** An authorized user who was never invited, and has neither set a password nor signed in. */
export function needsInvitation(alias: string, today: string): Sql {
  const isOnboarded = sql`invited_at IS NOT NULL OR password_hash IS NOT NULL OR last_sign_in_at IS NOT NULL`;
  return sql`(${isAuthorizedUser(alias, today)} AND NOT ${hasAccountWhere(alias, isOnboarded)})`;
}
