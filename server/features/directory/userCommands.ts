import { writeAccountAuditEntry } from '@/server/features/accounts/queries';
import { deleteWorkerSessions } from '@/server/features/sessions/queries';
import { runForUser, userOptions } from '@/server/features/tenants/commandTargets';
import { defineCommand, type OperatorCommand } from '@/server/platform/command';
import { setEmergencyAccess, unlinkDirectoryEntry } from './queries';

export const directoryUserCommands: OperatorCommand[] = [
  defineCommand({
    name: 'grant-emergency-access',
    summary: "let an admin's local password work beside the directory",
    options: userOptions,
    run: (services, options) =>
      runForUser(services, options, async (context, { workerId, email, role, passwordHash }) => {
        if (role !== 'admin')
          throw new Error(`${email} has the role "${role}". Only admins get emergency access.`);
        await setEmergencyAccess(context, workerId, true);
        writeAccountAuditEntry(context, workerId, 'emergencyAccessGranted');
        const hasPassword = passwordHash !== null;
        const nextStep = hasPassword ? '' : ' They have no local password yet: run "user issue-code".';
        return {
          text: `${email} has emergency access.${nextStep}`,
          json: { hasEmergencyAccess: true, hasPassword },
        };
      }),
  }),

  defineCommand({
    name: 'revoke-emergency-access',
    summary: "stop an admin's local password from working, and end their sessions",
    options: userOptions,
    run: (services, options) =>
      runForUser(services, options, async (context, { workerId, email }) => {
        await setEmergencyAccess(context, workerId, false);
        deleteWorkerSessions(context, workerId);
        writeAccountAuditEntry(context, workerId, 'emergencyAccessRevoked');
        return { text: `${email} has no emergency access.`, json: { hasEmergencyAccess: false } };
      }),
  }),

  defineCommand({
    name: 'unlink',
    summary: "let the entry with a worker's current address take over their account",
    options: userOptions,
    run: (services, options) =>
      runForUser(services, options, async (context, account) => {
        await unlinkDirectoryEntry(context, account);
        deleteWorkerSessions(context, account.workerId);
        writeAccountAuditEntry(context, account.workerId, 'directoryEntryUnlinked');
        return {
          text: `The next sign-in as ${account.email} links the account last used as ${account.securityEmail}.`,
          json: { workerId: account.workerId, lastSignInEmail: account.securityEmail },
        };
      }),
  }),
];
