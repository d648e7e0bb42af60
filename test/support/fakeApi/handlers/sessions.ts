import { randomUUID } from 'node:crypto';
import remove from 'lodash/remove';
import { sessionRoutes, UNAUTHORIZED_USER_MESSAGE } from '@/domain/api/sessions';
import type { Worker } from '@/domain/api/workers';
import { getUtcOffsetMinutes } from '@/domain/rules/dates';
import { ForbiddenError, NotFoundError, UnauthenticatedError } from '@/server/platform/errors';
import type { FakeData } from '../data';
import { defineHandler } from '../handler';
import { verifySignInCode } from './secondFactor';
import { getWorker } from './workers';

const ACCESS_TOKEN_LIFETIME_SECONDS = 600;

function isAuthorizedUser(worker: Worker) {
  return worker.userEnabled && worker.status === 'active';
}

function issueTokens({ role }: Worker) {
  const claims = { role, exp: Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.${randomUUID()}`, refreshToken: randomUUID() };
}

export function createSession(data: FakeData, worker: Worker) {
  const tokens = issueTokens(worker);
  data.sessions.push({ id: randomUUID(), workerId: worker.id, ...tokens });
  return tokens;
}

export function authenticateToken(
  data: FakeData,
  tokenKind: 'accessToken' | 'refreshToken',
  token?: string | null,
) {
  const session = token && data.sessions.find((candidate) => candidate[tokenKind] === token);
  const viewer = session && getWorker(data, session.workerId);
  if (!viewer || !isAuthorizedUser(viewer)) throw new UnauthenticatedError();
  return { session, viewer };
}

export const sessionHandlers = [
  defineHandler(sessionRoutes.signIn, ({ data }, { body }) => {
    const worker = data.workers.find(({ email }) => email === body.email);
    if (body.tenantCode !== data.tenant.code || data.passwordsByWorkerId.get(worker?.id) !== body.password) {
      throw new UnauthenticatedError('The email address or password is wrong.', 'invalid_credentials');
    }
    if (!isAuthorizedUser(worker)) throw new ForbiddenError(UNAUTHORIZED_USER_MESSAGE);
    const recoveryCodes = verifySignInCode(data, worker, body.secondFactorCode);
    return { ...createSession(data, worker), recoveryCodes };
  }),
  defineHandler(sessionRoutes.refreshTokens, ({ data }, { body }) => {
    const { session, viewer } = authenticateToken(data, 'refreshToken', body.refreshToken);
    return Object.assign(session, issueTokens(viewer));
  }),
  defineHandler(sessionRoutes.signOut, ({ data, session }) => {
    data.sessions = data.sessions.filter((candidate) => candidate !== session);
  }),
  defineHandler(sessionRoutes.getSignedInWorker, ({ data, viewer }) => ({
    ...viewer,
    tenant: { ...data.tenant, utcOffsetMinutes: getUtcOffsetMinutes(new Date(), data.tenant.timeZone) },
    canChangePassword: !data.tenant.usesDirectory,
    hasSecondFactor: data.recoveryCodesByWorkerId.has(viewer.id),
  })),
  defineHandler(sessionRoutes.listOwnSessions, ({ data, viewer, session, today }) => ({
    items: data.sessions
      .filter(({ workerId }) => workerId === viewer.id)
      .map(({ id }, index) => ({
        id,
        deviceName: `Tablet ${index + 1}`,
        createdAt: `${today}T00:00:00Z`,
        lastUsedAt: `${today}T00:00:00Z`,
        isCurrent: id === session.id,
      })),
    nextCursor: null,
  })),
  defineHandler(sessionRoutes.endOwnSession, ({ data, viewer }, { params }) => {
    const endedSessions = remove(data.sessions, { id: params.id, workerId: viewer.id });
    if (endedSessions.length === 0) throw new NotFoundError();
  }),
  defineHandler(sessionRoutes.endOtherSessions, ({ data, viewer, session }) => {
    remove(data.sessions, ({ id, workerId }) => workerId === viewer.id && id !== session.id);
  }),
];
