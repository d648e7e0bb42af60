import { z } from 'zod';
import { emailField, storableString, tenantCodeField } from './fields';
import { defineRoute } from './route';
import { workerSchema } from './workers';

export const UNAUTHORIZED_USER_MESSAGE = 'You are not an authorized user of this tenant';

const tokensSchema = z.object({
  accessToken: z.string(),
  /** Absent when the session keeps its refresh token in an HttpOnly cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.output<typeof tokensSchema>;

const signedInWorkerSchema = workerSchema.extend({
  tenant: z.object({ id: z.string(), code: z.string(), name: z.string(), timeZone: z.string() }),
});
export type SignedInWorker = z.output<typeof signedInWorkerSchema>;

export const sessionRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Verify work credentials and start a session',
    access: 'public',
    body: z.object({
      tenantCode: tenantCodeField,
      email: emailField,
      password: storableString.min(1, 'Enter your password'),
      /** Browsers have no secure store, so they ask for the refresh token as a cookie. */
      useCookie: z.boolean().nullish(),
    }),
    response: tokensSchema,
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token in the body, or else the one in the cookie',
    access: 'public',
    body: z.object({ refreshToken: z.string().nullish() }),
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
};
