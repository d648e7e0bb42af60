import { LRUCache } from 'lru-cache';
import { DatabaseError } from 'pg';
import sql from 'sql-template-tag';
import { isSecondFactorRequired, type SecondFactorRequirement } from '@/domain/rules/accounts';
import type { AccessTokenClaims } from './accessTokens';
import { buildTenantContext, type TenantState, type Viewer, type ViewerContext } from './context';
import { runInTransaction, type Transaction } from './database';
import { UnauthenticatedError } from './errors';
import type { Services } from './services';

// Just under the app's 15 s timeout, so that the user learns that nothing was saved.
const STATEMENT_TIMEOUT_MS = 14_000;
const MAX_REMEMBERED_SESSIONS = 5000;
const OUTDATED_SESSION_CODE = 'OR001';

interface Session {
  viewer: Viewer;
  exitDate: string | null;
  timeZone: string;
  hasSecondFactor: boolean;
  secondFactorRequirement: SecondFactorRequirement;
}

interface SessionRow extends TenantState {
  /** A `Session`, as text so that SQL can compare two of them. */
  sessionJson: string;
}

interface ViewerRequest {
  services: Services;
  claims: Pick<AccessTokenClaims, 'tenantId' | 'sessionId'>;
  readOnly: boolean;
}

type ViewerWork<Result> = (context: ViewerContext) => Promise<Result>;

/** The `sessionJson` of each session's previous request. */
const previousSessions = new LRUCache<string, string>({ max: MAX_REMEMBERED_SESSIONS });

/** Aborts the transaction when `predictedJson` is given and differs from the live session. */
async function loadSessionRow(
  db: Transaction,
  { tenantId, sessionId }: ViewerRequest['claims'],
  predictedJson: string | undefined,
): Promise<SessionRow> {
  const row = await db.queryRow<SessionRow | { sessionJson: null }>(sql`
    SELECT live.* FROM (SELECT ${predictedJson ?? null}::text AS session_json) predicted
    LEFT JOIN (
      SELECT tenant.data_version, tenant.facts_start_date, json_build_object(
        'viewer', json_build_object(
          'id', worker.id, 'sessionId', session.id, 'role', worker.role, 'fullName', worker.full_name,
          'managerId', worker.manager_id, 'orgUnitId', worker.org_unit_id, 'path', worker.path),
        'exitDate', worker.exit_date, 'timeZone', tenant.time_zone, 'hasSecondFactor', session.has_second_factor,
        'secondFactorRequirement', tenant.second_factor_requirement)::text AS session_json
      FROM sessions session
      JOIN workers worker ON worker.tenant_id = session.tenant_id AND worker.id = session.worker_id
      JOIN tenants tenant ON tenant.id = session.tenant_id
      WHERE session.tenant_id = ${tenantId} AND session.id = ${sessionId}
        AND worker.user_enabled AND NOT tenant.suspended
    ) live ON true
    WHERE CASE WHEN predicted.session_json IS NULL OR predicted.session_json = live.session_json THEN true
               ELSE raise_outdated_session() END`);
  if (row.sessionJson === null) throw new UnauthenticatedError();
  previousSessions.set(sessionId, row.sessionJson);
  return row;
}

function assertSignedIn(session: Session, today: string): void {
  const { viewer, exitDate, hasSecondFactor, secondFactorRequirement } = session;
  const lacksSecondFactor = !hasSecondFactor && isSecondFactorRequired(secondFactorRequirement, viewer.role);
  const hasLeft = exitDate !== null && exitDate <= today;
  if (lacksSecondFactor || hasLeft) throw new UnauthenticatedError();
}

function runInSession<Result>(
  { services, claims, readOnly }: ViewerRequest,
  work: ViewerWork<Result>,
  predictedJson?: string,
): Promise<Result> {
  const { tenantId } = claims;
  const options = { tenantId, readOnly, statementTimeoutMs: STATEMENT_TIMEOUT_MS };
  return runInTransaction(services.pool, options, async (db) => {
    const sessionLookup = loadSessionRow(db, claims, predictedJson);
    async function runWork(): Promise<Result> {
      const session: Session = JSON.parse(predictedJson ?? (await sessionLookup).sessionJson);
      const { viewer, timeZone } = session;
      const context = buildTenantContext(services, db, tenantId, timeZone);
      assertSignedIn(session, context.today);
      return work({ ...context, actorId: viewer.id, viewer, tenantState: sessionLookup });
    }
    // Even a refusal waits for the lookup, whose error replaces the outcome.
    const [, result] = await Promise.all([sessionLookup, runWork().finally(() => sessionLookup)]);
    return result;
  });
}

/**
 * Runs `work` in a transaction as the live worker behind a token, so that a change of role or status applies
 * to the next request. To save a round trip, `work` starts as the viewer of the session's previous request.
 * If the lookup in front of its statements finds another, they all fail, and `work` starts again.
 */
export async function runAsViewer<Result>(request: ViewerRequest, work: ViewerWork<Result>): Promise<Result> {
  const { sessionId } = request.claims;
  try {
    return await runInSession(request, work, previousSessions.get(sessionId));
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === OUTDATED_SESSION_CODE)) throw error;
    previousSessions.delete(sessionId);
    return runInSession(request, work);
  }
}
