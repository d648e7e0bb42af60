import { secondFactorRoutes } from '@/domain/api/secondFactor';
import { SECOND_FACTOR_ENROLLMENT_REQUIRED, SECOND_FACTOR_REQUIRED } from '@/domain/api/sessions';
import type { Worker } from '@/domain/api/workers';
import { isSecondFactorRequired } from '@/domain/rules/accounts';
import { RuleError, UnauthenticatedError } from '@/server/platform/errors';
import type { FakeData } from '../data';
import { defineHandler } from '../handler';
import { verifyCurrentPassword } from './accounts';

export const FAKE_AUTHENTICATOR_CODE = '123456';
export const FAKE_RECOVERY_CODES = ['RECOVERY1', 'RECOVERY2'];

const ENROLLMENT = { key: 'JBSWY3DPEHPK3PXP', uri: 'otpauth://totp/Orrery?secret=JBSWY3DPEHPK3PXP' };

export function issueRecoveryCodes(data: FakeData, worker: Worker) {
  data.recoveryCodesByWorkerId.set(worker.id, new Set(FAKE_RECOVERY_CODES));
  return FAKE_RECOVERY_CODES;
}

function verifyCode(data: FakeData, worker: Worker, code: string) {
  if (code === FAKE_AUTHENTICATOR_CODE || data.recoveryCodesByWorkerId.get(worker.id)?.delete(code)) return;
  throw new RuleError('wrong_second_factor_code', 'This code is wrong.', 'secondFactorCode');
}

/** Returns recovery codes when the sign-in completes a required enrollment. */
export function verifySignInCode(data: FakeData, worker: Worker, code?: string | null) {
  const isEnabled = data.recoveryCodesByWorkerId.has(worker.id);
  if (!isEnabled && !isSecondFactorRequired(data.secondFactorRequirement, worker.role)) return undefined;
  const errorCode = isEnabled ? SECOND_FACTOR_REQUIRED : SECOND_FACTOR_ENROLLMENT_REQUIRED;
  if (!code) throw new UnauthenticatedError('Enter a code.', errorCode);
  verifyCode(data, worker, code);
  return isEnabled ? undefined : issueRecoveryCodes(data, worker);
}

export const secondFactorHandlers = [
  defineHandler(secondFactorRoutes.getSecondFactorStatus, ({ data, viewer }) => ({
    isAvailable: true,
    isEnabled: data.recoveryCodesByWorkerId.has(viewer.id),
    isRequired: isSecondFactorRequired(data.secondFactorRequirement, viewer.role),
    recoveryCodeCount: data.recoveryCodesByWorkerId.get(viewer.id)?.size ?? 0,
  })),
  defineHandler(secondFactorRoutes.startRequiredEnrollment, () => ENROLLMENT),
  defineHandler(secondFactorRoutes.startEnrollment, (context, { body }) => {
    verifyCurrentPassword(context, body.currentPassword);
    return ENROLLMENT;
  }),
  defineHandler(secondFactorRoutes.confirmEnrollment, ({ data, viewer }, { body }) => {
    verifyCode(data, viewer, body.secondFactorCode);
    return { recoveryCodes: issueRecoveryCodes(data, viewer) };
  }),
  defineHandler(secondFactorRoutes.replaceRecoveryCodes, (context, { body }) => {
    verifyCurrentPassword(context, body.currentPassword);
    verifyCode(context.data, context.viewer, body.secondFactorCode);
    return { recoveryCodes: issueRecoveryCodes(context.data, context.viewer) };
  }),
  defineHandler(secondFactorRoutes.removeSecondFactor, (context, { body }) => {
    verifyCurrentPassword(context, body.currentPassword);
    verifyCode(context.data, context.viewer, body.secondFactorCode);
    context.data.recoveryCodesByWorkerId.delete(context.viewer.id);
  }),
];
