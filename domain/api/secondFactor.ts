import { z } from 'zod';
import { credentialsSchema, currentPasswordField, secondFactorCodeField } from './credentialFields';
import { idParams } from './fields';
import { defineRoute } from './route';

const secondFactorStatusSchema = z.object({
  /** False when the server has no encryption key to store an authenticator key with. */
  isAvailable: z.boolean(),
  isEnabled: z.boolean(),
  isRequired: z.boolean(),
  recoveryCodeCount: z.number(),
});
export type SecondFactorStatus = z.output<typeof secondFactorStatusSchema>;

const enrollmentSchema = z.object({
  /** In base32, for typing into an authenticator app. */
  key: z.string(),
  /** The otpauth:// URI, for the QR code. */
  uri: z.string(),
});
export type Enrollment = z.output<typeof enrollmentSchema>;

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

const bothFactorsSchema = z.object({
  currentPassword: currentPasswordField,
  secondFactorCode: secondFactorCodeField,
});
export type BothFactors = z.output<typeof bothFactorsSchema>;

export const secondFactorRoutes = {
  startRequiredEnrollment: defineRoute({
    method: 'POST',
    path: '/auth/second-factor-enrollment',
    summary: 'Create an authenticator key for a worker who must enroll before they can sign in',
    access: 'public',
    body: credentialsSchema,
    response: enrollmentSchema,
  }),
  getSecondFactorStatus: defineRoute({
    method: 'GET',
    path: '/me/second-factor',
    summary: "Read the state of the viewer's second factor",
    access: 'employee',
    response: secondFactorStatusSchema,
  }),
  startEnrollment: defineRoute({
    method: 'POST',
    path: '/me/second-factor/enrollment',
    summary: 'Create an authenticator key, which takes effect once a code confirms it',
    access: 'employee',
    body: bothFactorsSchema.pick({ currentPassword: true }),
    response: enrollmentSchema,
  }),
  confirmEnrollment: defineRoute({
    method: 'POST',
    path: '/me/second-factor/confirmation',
    summary: "Turn the second factor on and end the viewer's other sessions",
    access: 'employee',
    body: bothFactorsSchema.pick({ secondFactorCode: true }),
    response: recoveryCodesSchema,
  }),
  replaceRecoveryCodes: defineRoute({
    method: 'POST',
    path: '/me/second-factor/recovery-codes',
    summary: "Replace the viewer's recovery codes",
    access: 'employee',
    body: bothFactorsSchema,
    response: recoveryCodesSchema,
  }),
  removeSecondFactor: defineRoute({
    method: 'POST',
    path: '/me/second-factor/removal',
    summary: "Turn the viewer's second factor off",
    access: 'employee',
    body: bothFactorsSchema,
  }),
  resetSecondFactor: defineRoute({
    method: 'DELETE',
    path: '/workers/:id/second-factor',
    summary: "Remove another worker's second factor and end their sessions",
    access: 'admin',
    params: idParams,
  }),
};
