import { sessionRoutes } from '@/domain/api/sessions';
import { getUtcOffsetMinutes } from '@/domain/rules/dates';
import { loadAccount } from '@/server/features/accounts/queries';
import { loadTenant } from '@/server/features/tenants/queries';
import { loadWorker, redactWorker } from '@/server/features/workers/queries';
import { defineEndpoint, definePublicEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { ApiError, UnauthenticatedError } from '@/server/platform/errors';
import { describeUserAgent } from './deviceName';
import { deleteSession } from './queries';
import { clearRefreshCookie, moveRefreshTokenToCookie, readRefreshCookie } from './refreshCookie';
import { signIn } from './signIn';
import { refreshSession } from './tokens';

export const sessionEndpoints: Endpoint[] = [
  definePublicEndpoint(sessionRoutes.signIn, async (http, { body }) => {
    const { services, request } = http;
    const deviceName = body.deviceName || describeUserAgent(request.headers['user-agent']);
    try {
      const { workerId, tokens, recoveryCodes } = await signIn(services, { ...body, deviceName });
      services.log.info({ tenantCode: body.tenantCode, workerId }, 'sign-in succeeded');
      return { ...(body.useCookie ? moveRefreshTokenToCookie(http, tokens) : tokens), recoveryCodes };
    } catch (error) {
      if (error instanceof ApiError) {
        services.log.info({ tenantCode: body.tenantCode, reason: error.code }, 'sign-in refused');
      }
      throw error;
    }
  }),

  definePublicEndpoint(sessionRoutes.refreshTokens, async (http, { body }) => {
    const refreshToken = body.refreshToken ?? readRefreshCookie(http);
    const tokens = refreshToken && (await refreshSession(http.services, refreshToken));
    if (!tokens) throw new UnauthenticatedError();
    return body.refreshToken ? tokens : moveRefreshTokenToCookie(http, tokens);
  }),

  defineEndpoint(sessionRoutes.signOut, async (context, _input, http) => {
    await deleteSession(context, context.viewer.id, context.viewer.sessionId);
    clearRefreshCookie(http);
  }),

  defineEndpoint(sessionRoutes.getSignedInWorker, async (context) => {
    const { viewer } = context;
    const [worker, account, tenant] = await Promise.all([
      loadWorker(context, viewer.id),
      loadAccount(context, viewer.id),
      loadTenant(context),
    ]);
    return {
      ...redactWorker(viewer, worker),
      tenant: { ...tenant, utcOffsetMinutes: getUtcOffsetMinutes(context.now, tenant.timeZone) },
      canChangePassword: account.canUseLocalPassword,
      hasSecondFactor: account.hasSecondFactor,
    };
  }),
];
