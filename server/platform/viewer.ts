import noop from 'lodash/noop';
import { LRUCache } from 'lru-cache';
import sql from 'sql-template-tag';
import { isSecondFactorRequired, type SecondFactorRequirement } from '@/domain/rules/accounts';
import type { AccessTokenClaims } from './accessTokens';
import type { TenantState, Viewer, ViewerContext } from './context';
import type { Transaction } from './database';
import { UnauthenticatedError } from './errors';
import type { Services } from './services';
import { getToday } from './today';

const MAX_REMEMBERED_SESSIONS = 5000;

interface Session {
  viewer: Viewer;
  exitDate: string | null;
  timeZone: string;
  hasSecondFactor: boolean;
  secondFactorRequirement: SecondFactorRequirement;
}

interface SessionRow extends TenantState {
  /** A `Session`, as text so that two of them compare with `===`. */
  sessionJson: string;
}

interface ViewerRequest {
  services: Services;
  db: Transaction;
  claims: AccessTokenClaims;
}

/** The `sessionJson` of each session's previous request. It is a prediction, and authorizes nothing. */
const previousSessions = new LRUCache<string, string>({ max: MAX_REMEMBERED_SESSIONS });

async function loadSessionRow({ db, claims: { tenantId, sessionId } }: ViewerRequest): Promise<SessionRow> {
  const row = await db.queryOptionalRow<SessionRow>(sql`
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
      AND worker.user_enabled AND NOT tenant.suspended`);
  // An undefined value deletes the entry.
  previousSessions.set(sessionId, row?.sessionJson);
  if (!row) throw new UnauthenticatedError();
  return row;
}

function buildViewerContext(
  { services: { settings, clock }, db, claims: { tenantId } }: ViewerRequest,
  sessionJson: string,
  getTenantState: ViewerContext['getTenantState'],
): ViewerContext {
  const session: Session = JSON.parse(sessionJson);
  const { viewer, exitDate, timeZone } = session;
  if (!session.hasSecondFactor && isSecondFactorRequired(session.secondFactorRequirement, viewer.role)) {
    throw new UnauthenticatedError();
  }
  const now = clock();
  const today = getToday(now, timeZone);
  if (exitDate !== null && exitDate <= today) throw new UnauthenticatedError();
  return { db, settings, tenantId, timeZone, now, today, actorId: viewer.id, viewer, getTenantState };
}

/** Reads the live worker behind a token, so that a change of role or status applies to the next request. */
export async function loadViewerContext(request: ViewerRequest): Promise<ViewerContext> {
  const row = await loadSessionRow(request);
  return buildViewerContext(request, row.sessionJson, async () => row);
}

/**
 * Equals `read(await loadViewerContext(request))` in a read-only snapshot, and saves its first round trip.
 * `read` starts beside the session lookup, as the viewer of the session's previous request. Its outcome is
 * used only if the lookup returns the same viewer; otherwise `read` runs again.
 */
export async function readAsViewer<Result>(
  request: ViewerRequest,
  read: (context: ViewerContext) => Promise<Result>,
): Promise<Result> {
  const predictedJson = previousSessions.get(request.claims.sessionId);
  const sessionLookup = loadSessionRow(request);

  async function readAsSession(sessionJson: string): Promise<Result> {
    const getTenantState = async (): Promise<TenantState> => {
      const row = await sessionLookup;
      if (row.sessionJson !== sessionJson) throw new Error('The predicted viewer is outdated');
      return row;
    };
    return read(buildViewerContext(request, sessionJson, getTenantState));
  }

  const predictedOutcome = predictedJson === undefined ? undefined : readAsSession(predictedJson);
  predictedOutcome?.catch(noop);
  const { sessionJson } = await sessionLookup;
  return predictedOutcome && sessionJson === predictedJson ? predictedOutcome : readAsSession(sessionJson);
}
