import { TOTP } from 'otpauth';
import { TEST_PASSWORD } from '@/dev/signIn';
import { accountRoutes } from '@/domain/api/accounts';
import { healthRoutes } from '@/domain/api/health';
import type { RouteInput } from '@/domain/api/route';
import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { sessionRoutes } from '@/domain/api/sessions';
import { tenantRoutes } from '@/domain/api/tenants';
import { createPasswordCode, RESET_LIFETIME_MS } from '@/server/features/accounts/codes';
import { runInTenant } from '@/server/platform/context';
import { createTenantRequiringEnrollment } from './enrollmentTenant';
import {
  createSender,
  defineEmptySamples,
  defineIdSamples,
  defineSample,
  getSubject,
  type Sample,
  type SampleContext,
} from './sample';

const NEW_PASSWORD = 'a new password for the sample worker';

const signIn = defineSample(sessionRoutes.signIn, 'anonymous', ({ tenantCode, subject }) => ({
  body: { tenantCode, email: subject.email, password: TEST_PASSWORD },
}));

const enrollmentStart = defineSample(secondFactorRoutes.startEnrollment, 'subject', () => ({
  body: { currentPassword: TEST_PASSWORD },
}));

const enrollmentConfirmation = defineSample(
  secondFactorRoutes.confirmEnrollment,
  'subject',
  async (context) => {
    const { key } = await createSender(enrollmentStart)(context);
    const timestamp = context.services.clock().getTime();
    return { body: { secondFactorCode: new TOTP({ secret: key }).generate({ timestamp }) } };
  },
);

async function buildSecondFactorProof(
  context: SampleContext,
): Promise<RouteInput<typeof secondFactorRoutes.removeSecondFactor>> {
  const { recoveryCodes } = await createSender(enrollmentConfirmation)(context);
  return { body: { currentPassword: TEST_PASSWORD, secondFactorCode: String(recoveryCodes[0]) } };
}

export const accountSamples: Sample[] = [
  ...defineEmptySamples('anonymous', [healthRoutes.checkHealth]),
  ...defineEmptySamples('subject', [
    sessionRoutes.getSignedInWorker,
    sessionRoutes.listOwnSessions,
    sessionRoutes.endOtherSessions,
    sessionRoutes.signOut,
    secondFactorRoutes.getSecondFactorStatus,
  ]),
  ...defineEmptySamples('admin', [
    tenantRoutes.getTenantSettings,
    accountRoutes.previewBulkInvitation,
    accountRoutes.sendBulkInvitation,
    accountRoutes.listUndeliveredMail,
  ]),
  ...defineIdSamples('admin', getSubject, [
    accountRoutes.getAccount,
    accountRoutes.inviteWorker,
    sessionRoutes.listWorkerSessions,
    sessionRoutes.endWorkerSessions,
  ]),

  defineSample(tenantRoutes.findTenant, 'anonymous', ({ tenantCode }) => ({ params: { code: tenantCode } })),
  defineSample(tenantRoutes.updateTenantSettings, 'admin', () => ({ body: { name: 'Sample Ltd' } })),

  signIn,
  defineSample(sessionRoutes.refreshTokens, 'anonymous', async (context) => ({
    body: { refreshToken: (await createSender(signIn)(context)).refreshToken },
  })),
  defineSample(sessionRoutes.endOwnSession, 'subject', ({ subject }) => ({
    params: { id: subject.sessionId },
  })),
  defineSample(sessionRoutes.endWorkerSession, 'admin', ({ subject }) => ({
    params: { id: subject.id, sessionId: subject.sessionId },
  })),

  defineSample(accountRoutes.requestPasswordReset, 'anonymous', ({ tenantCode, subject }) => ({
    body: { tenantCode, email: subject.email },
  })),
  defineSample(
    accountRoutes.setPassword,
    'anonymous',
    async ({ services, tenantId, tenantCode, subject }) => {
      const code = await runInTenant(services, tenantId, (context) =>
        createPasswordCode(context, subject.id, RESET_LIFETIME_MS),
      );
      return { body: { tenantCode, code, password: NEW_PASSWORD } };
    },
  ),
  defineSample(accountRoutes.changePassword, 'subject', () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  })),

  enrollmentStart,
  enrollmentConfirmation,
  defineSample(secondFactorRoutes.replaceRecoveryCodes, 'subject', buildSecondFactorProof),
  defineSample(secondFactorRoutes.removeSecondFactor, 'subject', buildSecondFactorProof),
  defineSample(secondFactorRoutes.resetSecondFactor, 'admin', async (context) => {
    await createSender(enrollmentConfirmation)(context);
    return { params: { id: context.subject.id } };
  }),
  defineSample(secondFactorRoutes.startRequiredEnrollment, 'anonymous', async ({ services }) => ({
    body: { ...(await createTenantRequiringEnrollment(services)), password: TEST_PASSWORD },
  })),
];
