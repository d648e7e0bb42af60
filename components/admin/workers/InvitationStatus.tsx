import type { ReactElement } from 'react';
import { Fact } from '@/components/Fact';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { InlineMessage } from '@/components/InlineMessage';
import { Columns } from '@/components/layout/Columns';
import { ListRow } from '@/components/list/ListRow';
import { WriteButton } from '@/components/WriteButton';
import type { Tone } from '@/constants/tokens';
import { accountRoutes, type AccountSummary, type MailDelivery } from '@/domain/api/accounts';
import type { Worker } from '@/domain/api/workers';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { getErrorMessage } from '@/lib/apiError';
import { formatTimestamp } from '@/utils/formatTimes';
import { showToast } from '@/utils/toast';

const STATUS_DESCRIPTIONS: Record<
  AccountSummary['status'],
  { title: string; subtitle: string; icon: IconName; tone: Tone }
> = {
  noAccess: {
    title: 'No access',
    subtitle: 'They have left, or are not allowed to sign in.',
    icon: 'lock-closed-outline',
    tone: 'neutral',
  },
  notInvited: {
    title: 'Not invited yet',
    subtitle: 'The invitation tells them how to sign in.',
    icon: 'mail-outline',
    tone: 'warning',
  },
  invited: {
    title: 'Invited',
    subtitle: 'They have not accepted the invitation yet.',
    icon: 'paper-plane-outline',
    tone: 'info',
  },
  invitationExpired: {
    title: 'Invitation expired',
    subtitle: 'Its link no longer works. Send a new one.',
    icon: 'time-outline',
    tone: 'warning',
  },
  active: { title: 'Can sign in', subtitle: 'Their account is ready.', icon: 'checkmark', tone: 'success' },
};

function formatDeliveryFailure(mail: MailDelivery | null): string | null {
  if (mail?.status !== 'failed' && mail?.status !== 'retrying') return null;
  const nextStep =
    mail.status === 'failed' ? 'Check the address under Details, then resend it.' : 'Orrery keeps trying.';
  return `The invitation to ${mail.recipient} was not delivered. ${nextStep}\n${mail.lastError ?? ''}`.trim();
}

export function InvitationStatus({
  worker,
  account,
}: {
  worker: Worker;
  account: AccountSummary;
}): ReactElement {
  const { status, invitedAt, lastSignInAt, securityEmail } = account;
  const { icon, tone, ...text } = STATUS_DESCRIPTIONS[status];
  const invitation = useRouteMutation(accountRoutes.inviteWorker, {
    invalidates: 'all',
    onSuccess: () => showToast('Invitation sent', { detail: securityEmail }),
  });
  // A directory account can sign in before its owner has been told about Orrery.
  const isInvitable = status !== 'noAccess' && (status !== 'active' || lastSignInAt === null);

  return (
    <>
      <ListRow {...text} leading={<IconTile icon={icon} tone={tone} />} />
      <InlineMessage tone="warning" message={formatDeliveryFailure(account.invitationMail)} />
      <Columns>
        {invitedAt ? <Fact label="Invited on" value={formatTimestamp(invitedAt)} /> : null}
        <Fact label="Last sign-in" value={lastSignInAt ? formatTimestamp(lastSignInAt) : 'Never'} />
      </Columns>
      {securityEmail !== worker.email && (
        <InlineMessage
          tone="info"
          message={`Codes and security notices go to ${securityEmail} until they sign in with the new address.`}
        />
      )}
      <InlineMessage message={invitation.error && getErrorMessage(invitation.error)} />
      {isInvitable && (
        <WriteButton
          icon="paper-plane-outline"
          label={invitedAt ? 'Resend invitation' : 'Send invitation'}
          variant={invitedAt ? 'outlinePrimary' : 'primary'}
          loading={invitation.isPending}
          className="max-w-full self-start"
          onPress={() => invitation.mutate({ params: { id: worker.id } })}
        />
      )}
    </>
  );
}
