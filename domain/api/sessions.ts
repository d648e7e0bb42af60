import { z } from 'zod';
import { credentialsSchema, secondFactorCodeField } from './credentialFields';
import { booleanField, idField, idParams, lineField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { publicTenantSchema } from './tenants';
import { workerSchema } from './workers';

export const UNAUTHORIZED_USER_MESSAGE = 'You are not an authorized user of this tenant';

/** Error codes of a 401 from sign-in with a correct password. Each names the next step. */
export const SECOND_FACTOR_REQUIRED = 'second_factor_required';
export const SECOND_FACTOR_ENROLLMENT_REQUIRED = 'second_factor_enrollment_required';

const tokensSchema = z.object({
  accessToken: z.string(),
  /** Absent when the session keeps its refresh token in an HttpOnly cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.output<typeof tokensSchema>;

const signedInWorkerSchema = workerSchema.extend({
  tenant: publicTenantSchema.extend({ timeZone: z.string(), utcOffsetMinutes: z.number() }),
  /** False when the password belongs to the company directory. */
  canChangePassword: z.boolean(),
  hasSecondFactor: z.boolean(),
});
export type SignedInWorker = z.output<typeof signedInWorkerSchema>;

const deviceSessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: z.string(),
  /** Accurate to the lifetime of an access token. */
  lastUsedAt: z.string(),
  isCurrent: z.boolean(),
});
export type DeviceSession = z.output<typeof deviceSessionSchema>;

export const sessionRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Verify work credentials and start a session',
    access: 'public',
    body: credentialsSchema.extend({
      secondFactorCode: secondFactorCodeField.nullish(),
      /** Defaults to the browser and operating system in the User-Agent header. */
      deviceName: lineField.nullish(),
      /** Browsers have no secure store, so they ask for the refresh token as a cookie. */
      useCookie: booleanField.nullish(),
    }),
    response: tokensSchema.extend({
      /** Present only when this sign-in completed a second-factor enrollment. */
      recoveryCodes: z.array(z.string()).optional(),
    }),
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token in the body, or else the one in the cookie',
    access: 'public',
    body: z.object({ refreshToken: z.string('Send the refresh token as text').nullish() }),
    response: tokensSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'employee',
  }),
  getSignedInWorker: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in worker and their tenant',
    access: 'employee',
    response: signedInWorkerSchema,
  }),
  listOwnSessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: "List the viewer's signed-in devices, newest first",
    access: 'employee',
    query: pageQuery,
    response: createPageSchema(deviceSessionSchema),
  }),
  endOtherSessions: defineRoute({
    method: 'DELETE',
    path: '/me/sessions',
    summary: "End all of the viewer's sessions except the current one",
    access: 'employee',
  }),
  endOwnSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: "End one of the viewer's sessions",
    access: 'employee',
    params: idParams,
  }),
  listWorkerSessions: defineRoute({
    method: 'GET',
    path: '/workers/:id/sessions',
    summary: "List a worker's signed-in devices, newest first",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    response: createPageSchema(deviceSessionSchema),
  }),
  endWorkerSessions: defineRoute({
    method: 'DELETE',
    path: '/workers/:id/sessions',
    summary: "End all of a worker's sessions",
    access: 'admin',
    params: idParams,
  }),
  endWorkerSession: defineRoute({
    method: 'DELETE',
    path: '/workers/:id/sessions/:sessionId',
    summary: "End one of a worker's sessions",
    access: 'admin',
    params: idParams.extend({ sessionId: idField }),
  }),
};
