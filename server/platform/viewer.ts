import sql from 'sql-template-tag';
import { isSecondFactorRequired, type SecondFactorRequirement } from '@/domain/rules/accounts';
import { getDateInTimeZone } from '@/domain/rules/dates';
import type { AccessTokenClaims } from './accessTokens';
import type { Viewer, ViewerContext } from './context';
import type { Transaction } from './database';
import { UnauthenticatedError } from './errors';
import type { Services } from './services';

interface SessionRow extends Viewer {
  exitDate: string | null;
  timeZone: string;
  dataVersion: number;
  hasSecondFactor: boolean;
  secondFactorRequirement: SecondFactorRequirement;
}

/** Reads the live worker behind a token, so that a change of role or status applies to the next request. */
export async function loadViewerContext(
  { settings, clock }: Services,
  db: Transaction,
  { tenantId, sessionId }: AccessTokenClaims,
): Promise<ViewerContext> {
  const row = await db.queryOptionalRow<SessionRow>(sql`
    SELECT worker.id, session.id AS session_id, worker.role, worker.full_name, worker.manager_id,
           worker.org_unit_id, worker.path, worker.exit_date, tenant.time_zone, tenant.data_version,
           session.has_second_factor, tenant.second_factor_requirement
    FROM sessions session
    JOIN workers worker ON worker.tenant_id = session.tenant_id AND worker.id = session.worker_id
    JOIN tenants tenant ON tenant.id = session.tenant_id
    WHERE session.tenant_id = ${tenantId} AND session.id = ${sessionId}
      AND worker.user_enabled AND NOT tenant.suspended`);
  if (!row) throw new UnauthenticatedError();

  const { exitDate, timeZone, dataVersion, hasSecondFactor, secondFactorRequirement, ...viewer } = row;
  if (!hasSecondFactor && isSecondFactorRequired(secondFactorRequirement, viewer.role)) {
    throw new UnauthenticatedError();
  }
  const now = clock();
  const today = getDateInTimeZone(now, timeZone);
  if (exitDate !== null && exitDate <= today) throw new UnauthenticatedError();
  return { db, settings, tenantId, timeZone, now, today, actorId: viewer.id, viewer, dataVersion };
}
