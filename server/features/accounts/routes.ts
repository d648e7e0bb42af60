import { accountRoutes, type AccountSummary } from '@/domain/api/accounts';
import { addMilliseconds } from '@/server/platform/durations';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { RuleError } from '@/server/platform/errors';
import { lockOrganization, lockWorkers } from '@/server/platform/locks';
import { INVITATION_LIFETIME_MS } from './codes';
import { countUninvitedWorkers, inviteUninvitedWorkers, inviteWorkers } from './invitations';
import { deleteUndeliveredInvitations, findLatestInvitationMail, listUndeliveredMail } from './mailDelivery';
import { loadAccount, type Account } from './queries';
import { countAttempt } from './throttle';

function getAccountStatus(account: Account, now: Date): AccountSummary['status'] {
  if (!account.isAuthorizedUser) return 'noAccess';
  if (account.canSignIn) return 'active';
  if (account.invitedAt === null) return 'notInvited';
  // An invitation to a directory account holds no code, so it does not expire.
  const isExpired =
    account.canUseLocalPassword && addMilliseconds(account.invitedAt, INVITATION_LIFETIME_MS) <= now;
  return isExpired ? 'invitationExpired' : 'invited';
}

export const accountEndpoints: Endpoint[] = [
  defineEndpoint(accountRoutes.getAccount, async (context, { params }) => {
    const [account, latestMail = null] = await Promise.all([
      loadAccount(context, params.id),
      findLatestInvitationMail(context, params.id),
    ]);
    const invitationMail = account.invitedAt === null ? null : latestMail;
    return { ...account, status: getAccountStatus(account, context.now), invitationMail };
  }),

  defineEndpoint(accountRoutes.inviteWorker, async (context, { params }) => {
    lockWorkers(context, [params.id]);
    const account = await loadAccount(context, params.id);
    if (!account.isAuthorizedUser) {
      throw new RuleError(
        'not_a_user',
        `${account.firstName} has left or is not allowed to sign in. Rehire them or allow sign-in, then invite them.`,
      );
    }
    await countAttempt(context, 'invitation', account.securityEmail);
    await deleteUndeliveredInvitations(context, params.id);
    await inviteWorkers(context, [params.id]);
  }),

  defineEndpoint(accountRoutes.previewBulkInvitation, async (context) => ({
    workerCount: await countUninvitedWorkers(context),
  })),

  defineEndpoint(accountRoutes.sendBulkInvitation, async (context) => {
    lockOrganization(context);
    return { workerCount: await inviteUninvitedWorkers(context) };
  }),

  defineEndpoint(accountRoutes.listUndeliveredMail, (context, { query }) =>
    listUndeliveredMail(context, query),
  ),
];
