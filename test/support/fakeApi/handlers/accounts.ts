import { accountRoutes } from '@/domain/api/accounts';
import { RuleError } from '@/server/platform/errors';
import { defineHandler, type FakeContext } from '../handler';

export function verifyCurrentPassword({ data, viewer }: FakeContext, password: string) {
  if (data.passwordsByWorkerId.get(viewer.id) !== password) {
    throw new RuleError('wrong_password', 'This password is wrong.', 'currentPassword');
  }
}

export const accountHandlers = [
  defineHandler(accountRoutes.setPassword, ({ data }, { body }) => {
    const workerId = data.workerIdsByPasswordCode.get(body.code);
    if (!workerId || body.tenantCode !== data.tenant.code) {
      throw new RuleError('invalid_code', 'This code is wrong, used or expired.', 'code');
    }
    data.workerIdsByPasswordCode.delete(body.code);
    data.passwordsByWorkerId.set(workerId, body.password);
    data.sessions = data.sessions.filter((session) => session.workerId !== workerId);
  }),
  defineHandler(accountRoutes.changePassword, (context, { body }) => {
    verifyCurrentPassword(context, body.currentPassword);
    context.data.passwordsByWorkerId.set(context.viewer.id, body.newPassword);
  }),
  defineHandler(accountRoutes.requestPasswordReset, () => {}),
];
