import { z } from 'zod';
import { currentPasswordField, newPasswordField } from './credentialFields';
import { emailField, idParams, lineField, tenantCodeField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

const mailDeliverySchema = z.object({
  status: z.enum(['queued', 'retrying', 'sent', 'failed']),
  recipient: z.string(),
  /** The mail server's reason for the last failure. */
  lastError: z.string().nullable(),
});
export type MailDelivery = z.output<typeof mailDeliverySchema>;

const accountSummarySchema = z.object({
  /** 'noAccess' is a worker who is inactive or not `userEnabled`. */
  status: z.enum(['noAccess', 'notInvited', 'invited', 'invitationExpired', 'active']),
  invitedAt: z.string().nullable(),
  invitationMail: mailDeliverySchema.nullable(),
  lastSignInAt: z.string().nullable(),
  /** Where codes and security notices go: the address of the last sign-in, or else the current one. */
  securityEmail: z.string(),
  hasSecondFactor: z.boolean(),
});
export type AccountSummary = z.output<typeof accountSummarySchema>;

const undeliveredMailSchema = mailDeliverySchema.extend({
  id: z.string(),
  workerId: z.string(),
  workerName: z.string(),
  /** Inbox mail is always 'notification', since admins may not read another worker's inbox. */
  kind: z.enum(['invitation', 'passwordReset', 'securityNotice', 'notification']),
  createdAt: z.string(),
});
export type UndeliveredMail = z.output<typeof undeliveredMailSchema>;

const workerCountSchema = z.object({ workerCount: z.number() });

export const accountRoutes = {
  setPassword: defineRoute({
    method: 'POST',
    path: '/auth/set-password',
    summary: 'Set a password with an invitation or reset code, and end all sessions',
    access: 'public',
    body: z.object({
      tenantCode: tenantCodeField,
      code: lineField.min(1, 'Enter the code'),
      password: newPasswordField,
    }),
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if the address belongs to a user',
    access: 'public',
    body: z.object({ tenantCode: tenantCodeField, email: emailField }),
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/me/password',
    summary: "Change the viewer's password and end their other sessions",
    access: 'employee',
    body: z.object({ currentPassword: currentPasswordField, newPassword: newPasswordField }),
  }),
  getAccount: defineRoute({
    method: 'GET',
    path: '/workers/:id/account',
    summary: "Read a worker's invitation and sign-in status",
    access: 'admin',
    params: idParams,
    response: accountSummarySchema,
  }),
  inviteWorker: defineRoute({
    method: 'POST',
    path: '/workers/:id/invitation',
    summary: 'Send or resend an invitation',
    access: 'admin',
    params: idParams,
  }),
  previewBulkInvitation: defineRoute({
    method: 'GET',
    path: '/invitations/preview',
    summary: 'Count the users who have not been invited yet',
    access: 'admin',
    response: workerCountSchema,
  }),
  sendBulkInvitation: defineRoute({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite every user who has not been invited yet',
    access: 'admin',
    response: workerCountSchema,
  }),
  listUndeliveredMail: defineRoute({
    method: 'GET',
    path: '/mail/undelivered',
    summary: 'List mail that is being retried or has failed, newest first',
    access: 'admin',
    query: pageQuery,
    response: createPageSchema(undeliveredMailSchema),
  }),
};
