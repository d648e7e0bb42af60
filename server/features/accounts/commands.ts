import { runForUser, userOptions } from '@/server/features/tenants/commandTargets';
import { defineCommand } from '@/server/platform/command';
import { addMilliseconds } from '@/server/platform/durations';
import { buildSetPasswordPath, createPasswordCode, INVITATION_LIFETIME_MS, RESET_LIFETIME_MS } from './codes';
import { writeAccountAuditEntry } from './queries';

export const issueCodeCommand = defineCommand({
  name: 'issue-code',
  summary: 'print a one-time code with which a user sets a new password',
  options: userOptions,
  run: (services, options) =>
    runForUser(services, options, async (context, account) => {
      if (!account.isAuthorizedUser) throw new Error(`${account.email} is inactive or has userEnabled off.`);
      if (!account.canUseLocalPassword) {
        throw new Error(
          `${account.email} signs in through the directory. See "directory grant-emergency-access".`,
        );
      }
      const lifetimeMs = account.passwordHash === null ? INVITATION_LIFETIME_MS : RESET_LIFETIME_MS;
      const code = await createPasswordCode(context, account.workerId, lifetimeMs);
      writeAccountAuditEntry(context, account.workerId, 'codeIssued');
      const url = context.settings.PUBLIC_URL + buildSetPasswordPath(options.tenant, code);
      const expiresAt = addMilliseconds(context.now, lifetimeMs).toISOString();
      return {
        text: `Code for ${account.email}, valid once until ${expiresAt}: ${code}\n${url}`,
        json: { code, url, expiresAt },
      };
    }),
});
